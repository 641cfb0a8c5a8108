import type { Context } from '@goreto/backend/context';
import { saveFile } from '@goreto/backend/files/fileStore';
import { updateRegionSummary } from '@goreto/backend/listings/updateRegionSummary';
import {
  addCalendarDays,
  buildDeparture,
  listLastOpenDates,
  getPhotoFileId,
  HOUR_MS,
  toNepalDate,
  type Listing,
} from '@goreto/core';
import { SAMPLE_LISTINGS } from './listings';
import { renderPhoto } from './photos/renderPhoto';
import { createRandom } from './random';

const TREK_DAY_OFFSETS = [5, 12, 19, 30, 44, 58, 72, 86, 100, 121, 150, 180, 240, 270, 300];
const DAILY_DAY_OFFSETS = Array.from({ length: 45 }, (_, index) => index + 1);

async function seedPhoto(context: Context, ownerId: string, photoId: string): Promise<void> {
  const bytesBySize = await renderPhoto(photoId);
  for (const size of ['thumbnail', 'full'] as const) {
    await saveFile(context, getPhotoFileId(photoId, size), {
      ownerId,
      contentType: 'image/jpeg',
      isPublic: true,
      bytes: bytesBySize[size],
    });
  }
}

async function seedListing(context: Context, listing: Listing): Promise<void> {
  const { listings, departures } = context.collections;
  const today = toNepalDate(context.clock.now());
  const random = createRandom(listing.id);
  const dayOffsets = listing.category === 'trek' ? TREK_DAY_OFFSETS : DAILY_DAY_OFFSETS;
  const newDepartures = dayOffsets.map((dayOffset) =>
    buildDeparture(listing, addCalendarDays(today, dayOffset), random.pick([8, 10, 12, 14])),
  );
  const batch = context.db.batch();
  batch.set(listings.doc(listing.id), {
    ...listing,
    lastOpenDates: listLastOpenDates(newDepartures),
  });
  for (const departure of newDepartures) batch.set(departures.doc(departure.id), departure);
  await batch.commit();
  await Promise.all(
    listing.photos.map((photoId) => seedPhoto(context, listing.operatorId, photoId)),
  );
}

export async function seedCatalogue(context: Context): Promise<void> {
  const now = context.clock.now();
  await Promise.all(
    SAMPLE_LISTINGS.map((listing, index) =>
      seedListing(context, {
        ...listing,
        publishedAt: now - index * HOUR_MS,
        updatedAt: now - index * HOUR_MS,
      }),
    ),
  );
  const regionIds = new Set(SAMPLE_LISTINGS.map((listing) => listing.region));
  await Promise.all([...regionIds].map((id) => updateRegionSummary(context, id)));
}
