import * as z from 'zod';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { idField, reasonField } from '../fields';
import { capacityField, departureSeriesSchema } from './departureSeries';
import { getListingFormSchema } from './listingForm';
import type { Listing } from './records';

export const listingActions = defineActions({
  /** The app chooses a new listing's id, so a retry saves it once. */
  'catalogue.saveListing': {
    access: 'operator',
    input: () => z.object({ listingId: idField, content: getListingFormSchema() }),
    output: declareType<Listing>(),
  },
  'catalogue.setListingStatus': {
    access: 'operator',
    input: () =>
      z.object({ listingId: idField, status: z.enum(['draft', 'published', 'archived']) }),
    output: declareType<void>(),
  },
  'catalogue.addDepartures': {
    access: 'operator',
    input: () => departureSeriesSchema.safeExtend({ listingId: idField }),
    output: declareType<{ addedCount: number }>(),
  },
  'catalogue.updateDeparture': {
    access: 'operator',
    input: () =>
      z.object({
        departureId: idField,
        capacity: capacityField.nullish(),
        status: z.enum(['open', 'closed', 'archived']).nullish(),
      }),
    output: declareType<void>(),
  },
  'catalogue.cancelDeparture': {
    access: 'operator',
    input: () => z.object({ departureId: idField, reason: reasonField }),
    output: declareType<void>(),
  },
});
