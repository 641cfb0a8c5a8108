import {
  ActionError,
  ACTIONS,
  getInputSchema,
  isErrorCode,
  type ActionAccess,
  type ActionName,
  type ActionOutput,
} from '@goreto/core';
import type { z } from 'zod';
import type { Context } from '../context';
import { HANDLERS } from './handlers';
import { runAudited } from './runAudited';
import type { Caller, Identity } from './types';

async function authorizeCaller(
  context: Context,
  access: ActionAccess,
  identity: Identity,
): Promise<Caller> {
  if (access === 'public') return identity;
  if (!identity.userId) throw new ActionError('unauthenticated');
  if (access === 'authenticated') return { id: identity.userId };

  const user = (await context.collections.users.doc(identity.userId).get()).data();
  if (!user) throw new ActionError('unauthenticated');
  if (access !== 'user' && user.role !== access) throw new ActionError('forbidden');
  return user;
}

function parseInput(schema: z.ZodType<object>, input: unknown): object {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [issue] = error.issues;
  const code = isErrorCode(issue?.message) ? issue.message : 'invalid_input';
  throw new ActionError(code, { field: issue?.path.join('.') });
}

/** Checks the caller, parses the input and runs the action's handler. */
export async function runAction<Name extends ActionName>(
  context: Context,
  name: Name,
  rawInput: unknown,
  identity: Identity,
): Promise<ActionOutput<Name>> {
  const definition = ACTIONS[name];
  const caller = await authorizeCaller(context, definition.access, identity);
  const input = parseInput(getInputSchema(name), rawInput);
  // TypeScript cannot correlate the schema, caller and handler that one `name` selects.
  const handler = HANDLERS[name] as (...parameters: unknown[]) => Promise<ActionOutput<Name>>;
  const runHandler = (): Promise<ActionOutput<Name>> => handler(context, input, caller);

  if (definition.access !== 'admin' || 'isReadOnly' in definition) return runHandler();
  return runAudited(context, { action: name, adminId: identity.userId ?? '', input }, runHandler);
}
