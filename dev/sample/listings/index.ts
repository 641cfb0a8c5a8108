import {
  findKnownRoute,
  isStay,
  PAISA_PER_RUPEE,
  REGION_FACTS,
  splitWords,
  type Listing,
} from '@goreto/core';
import { BASE_ACCOUNTS, OTHER_OPERATORS } from '../accounts';
import { getSamplePhotoId } from '../photos/renderPhoto';
import { SAMPLE_OUTINGS } from './outings';
import { SAMPLE_STAYS } from './stays';
import { SAMPLE_TREKS } from './treks';
import type { SampleTownOffer, SampleTrek } from './types';

function buildTownListing(offer: SampleTownOffer): Listing {
  const { title, operatorId, category, region, description, days, meetingPoint } = offer;
  const id = splitWords(title).join('-');
  const operator = [...BASE_ACCOUNTS, ...OTHER_OPERATORS].find(
    (account) => account.id === operatorId,
  );
  const { lat, lon } = REGION_FACTS[region].centre;
  const outingTime = /sunrise/i.test(title) ? '05:00' : '08:30';
  return {
    id,
    title,
    operatorId,
    category,
    region,
    description,
    days,
    meetingPoint,
    lat,
    lon,
    operatorName: operator?.businessName ?? operatorId,
    routeId: null,
    pricePaisa: offer.rupees * PAISA_PER_RUPEE,
    maxAltitudeM: null,
    difficulty: null,
    bestMonths: [],
    route: [],
    inclusionKinds: offer.kinds,
    inclusions: isStay(category) ? ['Hot shower', 'Filtered drinking water'] : ['Drinking water'],
    startTime: isStay(category) ? '20:00' : outingTime,
    photos: offer.scenes.map((scene, index) => getSamplePhotoId(scene, `${id}-${index}`)),
    status: 'published',
    publishedAt: 0,
    ratingAvg: 0,
    ratingCount: 0,
  };
}

function buildTrekListing(trek: SampleTrek): Listing {
  const knownRoute = findKnownRoute(trek.routeId);
  if (!knownRoute) throw new Error(`Unknown routeId ${trek.routeId}`);
  const { region, route, point, maxAltitudeM, difficulty, bestMonths } = knownRoute;
  const startsInPokhara = region === 'annapurna' || region === 'mustang';
  const listing = buildTownListing({
    ...trek,
    category: 'trek',
    region,
    days: route.length,
    kinds: ['guide', 'lodging', ...trek.extraKinds],
    meetingPoint: startsInPokhara
      ? 'Hallan Chowk, Lakeside, Pokhara'
      : 'Garden of Dreams gate, Thamel, Kathmandu',
  });
  return {
    ...listing,
    route,
    maxAltitudeM,
    difficulty,
    bestMonths,
    routeId: trek.routeId,
    lat: point.lat,
    lon: point.lon,
    startTime: '06:30',
    inclusions: ['Twin rooms in tea houses', 'First-aid kit and pulse oximeter'],
  };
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
