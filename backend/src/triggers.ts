import { holdsSeats, type CollectionName, type RecordOf } from '@goreto/core';
import { handleNewMessage } from './chat/handleNewMessage';
import type { Context } from './context';
import { prerenderInvoicePdf } from './invoices/storeInvoicePdf';
import { handleSeatChange } from './listings/handleSeatChange';
import { updateRegionSummary } from './listings/updateRegionSummary';
import { deliverNotice } from './notices/deliverNotice';
import { awardPoints } from './rewards/awardPoints';
import { firePriceAlerts } from './saved/priceAlerts';

/**
 * Events arrive at least once and in any order. So a trigger uses the two records only to decide
 * whether to act, and then reads the current state.
 */
export interface Trigger<Data> {
  event: 'created' | 'updated';
  run(context: Context, after: Data & { id: string }, before: Data): Promise<void>;
}

export const TRIGGERS: { [Name in CollectionName]?: Trigger<RecordOf<Name>> } = {
  notices: { event: 'created', run: (context, notice) => deliverNotice(context, notice.id) },

  messages: { event: 'created', run: handleNewMessage },

  bookings: {
    event: 'updated',
    async run(context, after, before) {
      if (after.status === 'completed' && before.status !== 'completed')
        await awardPoints(context, after);
      if (holdsSeats(after) !== holdsSeats(before) || after.status === 'deposit_paid') {
        await handleSeatChange(context, after);
      }
      for (const { id } of after.invoices.slice(before.invoices.length))
        await prerenderInvoicePdf(context, id);
    },
  },

  listings: {
    event: 'updated',
    async run(context, after, before) {
      if (after.pricePaisa < before.pricePaisa || after.status !== before.status)
        await firePriceAlerts(context, after.id);
      if (
        after.status !== before.status ||
        after.region !== before.region ||
        after.photos[0] !== before.photos[0]
      ) {
        for (const region of new Set([before.region, after.region]))
          await updateRegionSummary(context, region);
      }
    },
  },
};
