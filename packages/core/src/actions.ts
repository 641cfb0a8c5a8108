import type { z } from 'zod';
import { accountActions } from './accounts/actions';
import { bookingActions } from './bookings/actions';
import { chatActions } from './chat/actions';
import type { DeclaredType } from './declareType';
import { fileActions } from './files/actions';
import { listingActions } from './listings/actions';
import { operatorActions } from './operators/actions';
import { paymentActions } from './payments/actions';
import { planningActions } from './planning/actions';
import { reviewActions } from './reviews/actions';
import { rewardActions } from './rewards/actions';
import { savedActions } from './saved/actions';
import { staffActions } from './staff/actions';

export const ACTIONS = {
  ...accountActions,
  ...bookingActions,
  ...chatActions,
  ...fileActions,
  ...listingActions,
  ...operatorActions,
  ...paymentActions,
  ...planningActions,
  ...reviewActions,
  ...rewardActions,
  ...savedActions,
  ...staffActions,
};

type Actions = typeof ACTIONS;
type InputSchema<Name extends ActionName> = ReturnType<Actions[Name]['input']>;

export type ActionName = keyof Actions;
export type AccessOf<Name extends ActionName> = Actions[Name]['access'];
export type ActionInput<Name extends ActionName> = z.input<InputSchema<Name>>;
export type ParsedActionInput<Name extends ActionName> = z.output<InputSchema<Name>>;
export type ActionOutput<Name extends ActionName> = DeclaredType<Actions[Name]['output']>;

const inputSchemas = new Map<ActionName, z.ZodType>();

/** Builds a schema on first use, because a process needs only a few of them. */
export function getInputSchema<Name extends ActionName>(name: Name): InputSchema<Name> {
  if (!inputSchemas.has(name)) inputSchemas.set(name, ACTIONS[name].input());
  return inputSchemas.get(name) as InputSchema<Name>;
}

export function isActionName(name: unknown): name is ActionName {
  return typeof name === 'string' && Object.hasOwn(ACTIONS, name);
}
