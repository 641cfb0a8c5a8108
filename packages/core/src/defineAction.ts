import type { z } from 'zod';
import type { TypeDeclaration } from './declareType';

/** The deployed callables. The prefix of an action's name selects the one that serves it. */
export type CallableName = 'account' | 'catalogue' | 'bookings' | 'planning' | 'staff';

/**
 * `authenticated` needs only a valid token. `user` also needs a User record, and `operator` and
 * `admin` need that record to hold the role, because a token's claim can be an hour old.
 */
export type ActionAccess = 'public' | 'authenticated' | 'user' | 'operator' | 'admin';

interface ActionDefinition {
  access: ActionAccess;
  /** Keeps an admin action that changes nothing out of the audit log. */
  isReadOnly?: true;
  /** A custom zod message is an error code, so the form and the server report the same cause. */
  input: () => z.ZodType;
  output: TypeDeclaration<unknown>;
}

export function defineActions<
  const Definitions extends Record<`${CallableName}.${string}`, ActionDefinition>,
>(definitions: Definitions): Definitions {
  return definitions;
}
