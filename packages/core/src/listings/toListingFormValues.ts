import { formatRupeesForInput } from '../money/formatRupees';
import type { KnownRoute } from '../places/knownRoutes';
import { REGION_CENTRES, type GeoPoint } from '../places/regionCentres';
import type { RegionId } from '../places/regions';
import type { ListingFormValues } from './listingForm';
import type { Listing, RouteDay } from './records';

type PointValues = Pick<ListingFormValues, 'placeName' | 'lat' | 'lon' | 'altitudeM'>;

function toPointValues({ name, lat, lon, altitudeM }: GeoPoint): PointValues {
  return { placeName: name, lat: String(lat), lon: String(lon), altitudeM: String(altitudeM) };
}

function toRouteValues(route: RouteDay[]): ListingFormValues['route'] {
  return route.map(({ place, sleepAltitudeM }) => ({
    place,
    sleepAltitudeM: String(sleepAltitudeM),
  }));
}

export function getRegionFormValues(region: RegionId): Partial<ListingFormValues> {
  return { region, routeId: null, ...toPointValues(REGION_CENTRES[region]) };
}

export function getRouteFormValues(knownRoute: KnownRoute): Partial<ListingFormValues> {
  const { id, region, difficulty, bestMonths, maxAltitudeM, point, route } = knownRoute;
  return {
    routeId: id,
    region,
    difficulty,
    bestMonths,
    maxAltitudeM: String(maxAltitudeM),
    route: toRouteValues(route),
    ...toPointValues(point),
  };
}

export function toListingFormValues(listing: Listing): ListingFormValues {
  const {
    category,
    title,
    description,
    region,
    routeId,
    days,
    bestMonths,
    startTime,
    meetingPoint,
    inclusionKinds,
    photos,
  } = listing;
  return {
    category,
    title,
    description,
    region,
    routeId,
    days,
    bestMonths,
    startTime,
    meetingPoint,
    inclusionKinds,
    photos,
    ...toPointValues({ ...listing, name: listing.placeName }),
    price: formatRupeesForInput(listing.pricePaisa),
    difficulty: listing.difficulty ?? 'moderate',
    maxAltitudeM: String(listing.maxAltitudeM ?? ''),
    route: toRouteValues(listing.route),
    inclusions: listing.inclusions.join('\n'),
  };
}
