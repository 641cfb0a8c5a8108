import { getActionFromState, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';
import { navigationRef } from './navigationRef';

/** Opens an in-app path, such as a notice's link, over the current screen. */
export function openLink(path: string): void {
  const state = getStateFromPath(path, linking.config);
  const action = state && getActionFromState(state, linking.config);
  if (action && navigationRef.isReady()) navigationRef.dispatch(action);
}

export function isLinkOpen(path: string): boolean {
  const state = navigationRef.getRootState();
  return state !== undefined && getPathFromState(state, linking.config) === `/${path}`;
}
