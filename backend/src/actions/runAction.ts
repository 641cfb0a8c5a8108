import {
  ACTIONS,
  ActionError,
  isErrorCode,
  type ActionAccess,
  type ActionName,
  type ActionOutput,
} from '@goreto/core';
import type { z } from 'zod';
import type { Context } from '../context';
import { HANDLERS } from './handlers';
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

function parseInput(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  const issue = error?.issues[0];
  if (!issue) return data;
  const code = isErrorCode(issue.message) ? issue.message : 'invalid_input';
  throw new ActionError(code, { field: issue.path.join('.') });
}

/** Checks the caller, parses the input and runs the action's handler. */
export async function runAction<Name extends ActionName>(
  context: Context,
  name: Name,
  input: unknown,
  identity: Identity,
): Promise<ActionOutput<Name>> {
  const caller = await authorizeCaller(context, ACTIONS[name].access, identity);
  // TypeScript cannot correlate the schema, caller and handler that one `name` selects.
  const handler = HANDLERS[name] as (...parameters: unknown[]) => Promise<ActionOutput<Name>>;
  return handler(context, parseInput(ACTIONS[name].input, input), caller);
}
