import { ActionError, getSavedItemId, MAX_ACTIVE_ALERTS } from '@goreto/core';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { queryRecords, requireRecord } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { addNotice } from '../notices/addNotice';

const BATCH_SIZE = 200;

export const setPriceAlert: Handler<'catalogue.setPriceAlert'> = (
  context,
  { listingId, target: targetPaisa },
  { id: userId },
) =>
  runQueuedTransaction(context, `priceAlerts/${userId}`, async (transaction) => {
    const { listings, priceAlerts } = context.collections;
    const { status, pricePaisa, title, photos } = await requireRecord(
      listings.doc(listingId),
      transaction,
    );
    if (status !== 'published') throw new ActionError('listing_unavailable');
    if (targetPaisa >= pricePaisa)
      throw new ActionError('target_not_below_price', { field: 'target', values: { pricePaisa } });

    const id = getSavedItemId(userId, listingId);
    const activeAlerts = await queryRecords(
      priceAlerts
        .where('userId', '==', userId)
        .where('active', '==', true)
        .limit(MAX_ACTIVE_ALERTS),
      transaction,
    );
    if (activeAlerts.filter((alert) => alert.id !== id).length >= MAX_ACTIVE_ALERTS) {
      throw new ActionError('too_many_alerts', { values: { limit: MAX_ACTIVE_ALERTS } });
    }
    transaction.set(priceAlerts.doc(id), {
      id,
      userId,
      listingId,
      title,
      targetPaisa,
      photoId: photos[0] ?? null,
      active: true,
      createdAt: context.clock.now(),
    });
  });

export const removePriceAlert: Handler<'catalogue.removePriceAlert'> = async (
  context,
  { listingId },
  caller,
) => {
  await context.collections.priceAlerts.doc(getSavedItemId(caller.id, listingId)).delete();
};

/** An alert becomes inactive in the transaction that stores its notice, so it fires once. */
export async function firePriceAlerts(context: Context, listingId: string): Promise<void> {
  const { listings, priceAlerts } = context.collections;
  const firedCount = await runQueuedTransaction(
    context,
    listings.doc(listingId).path,
    async (transaction) => {
      const { status, pricePaisa, title } = await requireRecord(listings.doc(listingId));
      if (status !== 'published') return 0;
      const reachedAlerts = priceAlerts
        .where('listingId', '==', listingId)
        .where('active', '==', true)
        .where('targetPaisa', '>=', pricePaisa);
      const alerts = await queryRecords(reachedAlerts.limit(BATCH_SIZE), transaction);
      for (const { id, userId } of alerts) {
        transaction.update(priceAlerts.doc(id), { active: false });
        addNotice(context, transaction, {
          userId,
          key: 'account.price_dropped',
          values: { title, pricePaisa },
          link: `listings/${listingId}`,
          topic: 'priceAlerts',
        });
      }
      return alerts.length;
    },
  );
  if (firedCount === BATCH_SIZE) await firePriceAlerts(context, listingId);
}
