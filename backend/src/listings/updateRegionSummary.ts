import type { RegionId } from '@goreto/core';
import type { Context } from '../context';
import { queryRecords } from '../database/readRecords';

/** Recounts the region's published listings. The newest one supplies the tile's photo. */
export async function updateRegionSummary(context: Context, id: RegionId): Promise<void> {
  const { listings, regions } = context.collections;
  const published = listings.where('region', '==', id).where('status', '==', 'published');
  await context.db.runTransaction(async (transaction) => {
    // Locking the summary orders concurrent recounts without locking the region's listings.
    await transaction.get(regions.doc(id));
    const [countSnapshot, [newest]] = await Promise.all([
      published.count().get(),
      queryRecords(published.orderBy('publishedAt', 'desc').limit(1)),
    ]);
    const listingCount = countSnapshot.data().count;
    transaction.set(regions.doc(id), { id, listingCount, photoId: newest?.photos[0] ?? null });
  });
}
