import {
  buildListing,
  findKnownRoute,
  getListingFormSchema,
  getRegionFormValues,
  getRouteFormValues,
  isStay,
  splitWords,
  type Listing,
  type ListingFormValues,
} from '@goreto/core';
import { BASE_ACCOUNTS, OTHER_OPERATORS } from '../accounts';
import { getSamplePhotoId } from '../photos/renderPhoto';
import { SAMPLE_OUTINGS } from './outings';
import { SAMPLE_STAYS } from './stays';
import { SAMPLE_TREKS } from './treks';
import type { SampleOffer, SampleTownOffer, SampleTrek } from './types';

/** Goes through the operator's form, so sample listings obey the same rules as real ones. */
function buildSampleListing(offer: SampleOffer, values: Partial<ListingFormValues>): Listing {
  const { title, description, operatorId } = offer;
  const id = splitWords(title).join('-');
  const operatorName =
    [...BASE_ACCOUNTS, ...OTHER_OPERATORS].find((account) => account.id === operatorId)
      ?.businessName ?? '';
  const photos = offer.scenes.map((scene, index) => getSamplePhotoId(scene, `${id}-${index}`));
  const content = getListingFormSchema().parse({
    ...values,
    title,
    description,
    photos,
    price: String(offer.rupees),
  });
  return { ...buildListing({ id, operatorId, operatorName }, content, 0), status: 'published' };
}

function buildTownListing(offer: SampleTownOffer): Listing {
  const { category, days, meetingPoint } = offer;
  const outingTime = /sunrise/i.test(offer.title) ? '05:00' : '08:30';
  return buildSampleListing(offer, {
    ...getRegionFormValues(offer.region),
    category,
    days,
    meetingPoint,
    inclusionKinds: offer.kinds,
    inclusions: isStay(category) ? 'Hot shower\nFiltered drinking water' : 'Drinking water',
    startTime: isStay(category) ? '20:00' : outingTime,
  });
}

function buildTrekListing(trek: SampleTrek): Listing {
  const knownRoute = findKnownRoute(trek.routeId);
  if (!knownRoute) throw new Error(`Unknown routeId ${trek.routeId}`);
  const startsInPokhara = knownRoute.region === 'annapurna' || knownRoute.region === 'mustang';
  return buildSampleListing(trek, {
    ...getRouteFormValues(knownRoute),
    category: 'trek',
    inclusionKinds: ['guide', 'lodging', ...trek.extraKinds],
    inclusions: 'Twin rooms in tea houses\nFirst-aid kit and pulse oximeter',
    meetingPoint: startsInPokhara
      ? 'Hallan Chowk, Lakeside, Pokhara'
      : 'Garden of Dreams gate, Thamel, Kathmandu',
    startTime: '06:30',
  });
}

const groups = [
  SAMPLE_TREKS.map(buildTrekListing),
  SAMPLE_STAYS.map(buildTownListing),
  SAMPLE_OUTINGS.map(buildTownListing),
];

/** Treks, stays and outings in turn, so that the newest listings are a mix. */
export const SAMPLE_LISTINGS: Listing[] = groups
  .flatMap((group) => group.map((listing, index) => ({ listing, index })))
  .sort((first, second) => first.index - second.index)
  .map(({ listing }) => listing);

export function getSampleListing(listingId: string): Listing {
  const listing = SAMPLE_LISTINGS.find(({ id }) => id === listingId);
  if (!listing) throw new Error(`Unknown sample listing ${listingId}`);
  return listing;
}
