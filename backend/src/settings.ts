import { APP_LINK_PREFIX, requireHttpsSetting, requireSetting } from '@goreto/core';

const MIN_HASH_KEY_LENGTH = 32;

export interface Settings {
  /** The public base URL of the deployed functions, without a trailing slash. */
  functionsUrl: string;
  /** The prefix that turns an in-app path into a link that opens the app. */
  appLinkPrefix: string;
  /** The key of every keyed hash and signed link. */
  hashKey: string;
}

/** Throws an error that names the first missing or invalid variable. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const hashKey = requireSetting(variables, 'GORETO_HASH_KEY');
  if (hashKey.length < MIN_HASH_KEY_LENGTH) {
    throw new Error(`The setting GORETO_HASH_KEY needs at least ${MIN_HASH_KEY_LENGTH} characters`);
  }
  return {
    functionsUrl: requireHttpsSetting(variables, 'GORETO_FUNCTIONS_URL'),
    appLinkPrefix: APP_LINK_PREFIX,
    hashKey,
  };
}
