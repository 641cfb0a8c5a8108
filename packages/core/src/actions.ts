import type { z } from 'zod';
import { accountActions } from './accounts/actions';
import { bookingActions } from './bookings/actions';
import type { DeclaredType } from './declareType';
import { fileActions } from './files/actions';
import { listingActions } from './listings/actions';
import { operatorActions } from './operators/actions';
import { paymentActions } from './payments/actions';

export const ACTIONS = {
  ...accountActions,
  ...bookingActions,
  ...fileActions,
  ...listingActions,
  ...operatorActions,
  ...paymentActions,
};

type Actions = typeof ACTIONS;

export type ActionName = keyof Actions;
export type AccessOf<Name extends ActionName> = Actions[Name]['access'];
export type ActionInput<Name extends ActionName> = z.input<Actions[Name]['input']>;
export type ParsedActionInput<Name extends ActionName> = z.output<Actions[Name]['input']>;
export type ActionOutput<Name extends ActionName> = DeclaredType<Actions[Name]['output']>;

export function isActionName(name: unknown): name is ActionName {
  return typeof name === 'string' && Object.hasOwn(ACTIONS, name);
}
