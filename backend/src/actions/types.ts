import type { AccessOf, ActionName, ActionOutput, ParsedActionInput, User } from '@goreto/core';
import type { Context } from '../context';

/** What the transport has verified about a caller. */
export interface Identity {
  userId: string | null;
  ipAddress: string;
}

interface CallerByAccess {
  public: Identity;
  authenticated: Pick<User, 'id'>;
  user: User;
  operator: User;
  admin: User;
}

export type Caller = CallerByAccess[keyof CallerByAccess];

export type Handler<Name extends ActionName> = (
  context: Context,
  input: ParsedActionInput<Name>,
  caller: CallerByAccess[AccessOf<Name>],
) => Promise<ActionOutput<Name>>;

export type Handlers = { [Name in ActionName]: Handler<Name> };
