import * as z from 'zod';
import { createLazyGetter } from '../createLazyGetter';
import {
  createLineField,
  createParagraphField,
  createParsedField,
  idField,
  rupeesField,
} from '../fields';
import { REGION_IDS } from '../places/regions';
import { collapseWhitespace } from '../text/normalizeText';
import { parseAltitude, parseDegrees } from '../text/parseMeasures';
import { CATEGORIES, DIFFICULTIES, INCLUSION_KINDS } from './records';

export const LISTING_LIMITS = {
  titleLength: 80,
  descriptionLength: 3000,
  days: 60,
  photoCount: 10,
  minPricePaisa: 10_000,
} as const;

/** From Ladakh to Arunachal, and from the Terai to southern Tibet. */
const HIMALAYA = { minLat: 26, maxLat: 36.5, minLon: 73, maxLon: 97.5 };

function createDegreesField(min: number, max: number): z.ZodType<number, string> {
  return createParsedField(parseDegrees, 'degrees_invalid').refine(
    (degrees) => degrees >= min && degrees <= max,
    'outside_himalaya',
  );
}

const altitudeField = createParsedField(parseAltitude, 'altitude_invalid');

export const listingPriceField = rupeesField.refine(
  (pricePaisa) => pricePaisa >= LISTING_LIMITS.minPricePaisa,
  'price_too_low',
);

/** A listing as its operator types it. A trek's length is the length of its route. */
export const getListingFormSchema = createLazyGetter(() => {
  const commonSchema = z.object({
    title: createLineField(LISTING_LIMITS.titleLength),
    description: createParagraphField(LISTING_LIMITS.descriptionLength),
    region: z.enum(REGION_IDS, 'place_required'),
    placeName: createLineField(60),
    lat: createDegreesField(HIMALAYA.minLat, HIMALAYA.maxLat),
    lon: createDegreesField(HIMALAYA.minLon, HIMALAYA.maxLon),
    altitudeM: altitudeField,
    price: listingPriceField,
    startTime: z.iso.time({ precision: -1 }),
    meetingPoint: createLineField(160),
    inclusionKinds: z.array(z.enum(INCLUSION_KINDS)).max(INCLUSION_KINDS.length),
    /** One inclusion per line. */
    inclusions: z
      .string()
      .max(1000, 'text_too_long')
      .transform((text) => text.split('\n').map(collapseWhitespace).filter(Boolean)),
    photos: z.array(idField).max(LISTING_LIMITS.photoCount, 'too_many_photos'),
  });

  const trekSchema = commonSchema.extend({
    category: z.literal('trek'),
    routeId: idField.nullable(),
    difficulty: z.enum(DIFFICULTIES, 'required'),
    maxAltitudeM: altitudeField,
    bestMonths: z.array(z.int().min(1).max(12)).min(1, 'choose_one').max(12),
    route: z
      .array(z.object({ place: createLineField(60), sleepAltitudeM: altitudeField }))
      .min(1, 'required')
      .max(LISTING_LIMITS.days),
  });

  const otherSchema = commonSchema.extend({
    category: z.enum(CATEGORIES).exclude(['trek']),
    days: z.int('days_out_of_range').min(1).max(LISTING_LIMITS.days),
  });

  return z.discriminatedUnion('category', [
    trekSchema.refine(
      (trek) => trek.route.every((day) => day.sleepAltitudeM <= trek.maxAltitudeM),
      {
        path: ['maxAltitudeM'],
        error: 'max_altitude_too_low',
      },
    ),
    otherSchema,
  ]);
});

type ListingFormSchema = ReturnType<typeof getListingFormSchema>;
type TrekFormValues = Extract<z.input<ListingFormSchema>, { category: 'trek' }>;

export type ListingContent = z.output<ListingFormSchema>;

/** The fields of every category, so that changing the category in the wizard loses nothing. */
export type ListingFormValues = Omit<TrekFormValues, 'category'> & {
  category: ListingContent['category'];
  days: number;
};
