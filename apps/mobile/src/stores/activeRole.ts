import type { Role } from '@goreto/core';
import { createSavedStore } from '../offline/createSavedStore';
import { useUser } from './session';

const store = createSavedStore('isTravelling', false);

/** The role whose screens are shown. Operators and admins can switch to travelling. */
export function useActiveRole(): Role {
  const { role } = useUser();
  return store.useValue() ? 'traveller' : role;
}

export function toggleTravelling(): void {
  store.update((isTravelling) => !isTravelling);
}
