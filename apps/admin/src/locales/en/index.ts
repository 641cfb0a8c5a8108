import { sharedCatalogue } from '@goreto/core/locales/en';
import { audit, permits, rewards } from './administration';
import { account, common, fields, navigation } from './common';
import { forms } from './forms';
import { bookings, operators, overview } from './marketplace';
import { attention, deletions, queues, reviews, verification } from './queues';

export const catalogue = {
  ...sharedCatalogue,
  account,
  attention,
  audit,
  bookings,
  common,
  deletions,
  fields,
  forms,
  navigation,
  operators,
  overview,
  permits,
  queues,
  reviews,
  rewards,
  verification,
};
