import type { TripPlan } from '@goreto/core';
import { createSyncedStore } from '../offline/createSyncedStore';

export const MAX_SAVED_PLANS = 30;

export const tripPlanStore = createSyncedStore<TripPlan>({
  key: 'tripPlans',
  getId: (plan) => plan.id,
  watch: (client, userId, observer) =>
    client.plans.watchPlans({ userId }, MAX_SAVED_PLANS, observer),
  write: (client, _userId, planId, plan) => client.plans.writePlan(planId, plan),
});
