import type { Context } from '@goreto/backend/context';
import { saveFile } from '@goreto/backend/files/fileStore';
import { updateRegionSummary } from '@goreto/backend/listings/updateRegionSummary';
import {
  addCalendarDays,
  getDepartureId,
  getPhotoFileId,
  HOUR_MS,
  toNepalDate,
  type Departure,
  type Listing,
  type NepalDate,
} from '@goreto/core';
import { SAMPLE_LISTINGS } from './listings';
import { renderPhoto } from './photos/renderPhoto';
import { createRandom } from './random';

const TREK_DAY_OFFSETS = [5, 12, 19, 30, 44, 58, 72, 86, 100, 121, 150, 180, 240, 270, 300];
const DAILY_DAY_OFFSETS = Array.from({ length: 45 }, (_, index) => index + 1);

export function buildDeparture(
  listing: Listing,
  startDate: NepalDate,
  capacity: number,
): Departure {
  const { id: listingId, operatorId } = listing;
  return {
    id: getDepartureId(listingId, startDate),
    listingId,
    operatorId,
    startDate,
    capacity,
    seatsTaken: 0,
    status: 'open',
  };
}

async function seedPhoto(context: Context, ownerId: string, photoId: string): Promise<void> {
  const bytesBySize = await renderPhoto(photoId);
  for (const size of ['thumbnail', 'full'] as const) {
    await saveFile(context, getPhotoFileId(photoId, size), {
      ownerId,
      contentType: 'image/jpeg',
      isPublic: true,
      bytes: bytesBySize[size],
      createdAt: context.clock.now(),
    });
  }
}

async function seedListing(context: Context, listing: Listing): Promise<void> {
  const { listings, departures } = context.collections;
  const today = toNepalDate(context.clock.now());
  const random = createRandom(listing.id);
  const batch = context.db.batch().set(listings.doc(listing.id), listing);
  for (const dayOffset of listing.category === 'trek' ? TREK_DAY_OFFSETS : DAILY_DAY_OFFSETS) {
    const departure = buildDeparture(
      listing,
      addCalendarDays(today, dayOffset),
      random.pick([8, 10, 12, 14]),
    );
    batch.set(departures.doc(departure.id), departure);
  }
  await batch.commit();
  await Promise.all(
    listing.photos.map((photoId) => seedPhoto(context, listing.operatorId, photoId)),
  );
}

export async function seedCatalogue(context: Context): Promise<void> {
  const now = context.clock.now();
  await Promise.all(
    SAMPLE_LISTINGS.map((listing, index) =>
      seedListing(context, { ...listing, publishedAt: now - (index + 1) * HOUR_MS }),
    ),
  );
  const regionIds = new Set(SAMPLE_LISTINGS.map((listing) => listing.region));
  await Promise.all([...regionIds].map((id) => updateRegionSummary(context, id)));
}
