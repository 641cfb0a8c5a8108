import { ActionError, type ActionName } from '@goreto/core';
import type { Context } from '../context';

/** Logs an admin action before it runs, so that none can take effect unlogged. */
export async function runAudited<Result>(
  context: Pick<Context, 'clock' | 'collections'>,
  request: { action: ActionName | `script.${string}`; adminId: string; input: object },
  runHandler: () => Promise<Result>,
): Promise<Result> {
  const { action, adminId, input } = request;
  const targetIds = Object.fromEntries(
    Object.entries(input).filter(([name, value]) => name.endsWith('Id') && value),
  );
  const reference = context.collections.auditEntries.doc();
  await reference.create({
    id: reference.id,
    adminId,
    action,
    targetIds,
    outcome: 'started',
    createdAt: context.clock.now(),
  });

  let outcome = 'done';
  try {
    return await runHandler();
  } catch (error) {
    outcome = error instanceof ActionError ? error.code : 'internal';
    throw error;
  } finally {
    await reference.update({ outcome });
  }
}
