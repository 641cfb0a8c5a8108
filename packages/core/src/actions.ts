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

export type ActionName = keyof Actions;
export type AccessOf<Name extends ActionName> = Actions[Name]['access'];
export type ActionInput<Name extends ActionName> = z.input<Actions[Name]['input']>;
export type ParsedActionInput<Name extends ActionName> = z.output<Actions[Name]['input']>;
export type ActionOutput<Name extends ActionName> = DeclaredType<Actions[Name]['output']>;

export function isActionName(name: unknown): name is ActionName {
  return typeof name === 'string' && Object.hasOwn(ACTIONS, name);
}
