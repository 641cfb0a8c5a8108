import type { PermitFee, TripPlan } from '@goreto/core';
import { deleteDoc, limit, orderBy, setDoc, type Firestore } from 'firebase/firestore';
import { fetchRecords } from './firestore/fetch';
import { buildQuery, getReference } from './firestore/references';
import { createNewestWatcher } from './firestore/watchNewest';
import { throwActionError } from './toActionError';

const MAX_PERMIT_FEES = 80;

export function createPlanApi(db: Firestore) {
  return {
    watchPlans: createNewestWatcher(db, 'tripPlans'),

    /** A null `plan` deletes it. */
    writePlan(planId: string, plan: TripPlan | null): Promise<void> {
      const reference = getReference(db, 'tripPlans', planId);
      return (plan ? setDoc(reference, plan) : deleteDoc(reference)).catch(throwActionError);
    },

    fetchPermitFees: (): Promise<PermitFee[]> =>
      fetchRecords(buildQuery(db, 'permitFees', orderBy('region'), limit(MAX_PERMIT_FEES))),
  };
}
