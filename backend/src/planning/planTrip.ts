import {
  ActionError,
  buildItinerary,
  countDaysBetween,
  GATEWAY_TOWNS,
  getFacetTerm,
  NEAREST_TREKKING_REGIONS,
  setPlanItems,
  toNepalDate,
  toPlanItem,
  uniqueBy,
  type Listing,
  type ParsedActionInput,
  type RegionId,
} from '@goreto/core';
import * as z from 'zod';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { createListingQueryRunner } from '../listings/createListingQueryRunner';
import { askModel } from './askModel';
import { chooseTrek } from './chooseTrek';
import { describeListing } from './describeListing';
import { keepGroundedSentences } from './modelText';
import { summarizeDay } from './summarizeDay';

const MAX_TITLE_LENGTH = 80;
const MAX_NOTE_LENGTH = 240;
const MAX_DESCRIBED_LISTINGS = 6;

const INSTRUCTIONS = `The itinerary is fixed. Each of "highlights" starts on its dayNo.
Fields: title (a name for the trip, at most 8 words), notes (for each highlight: dayNo, and text, one inviting sentence without prices).`;

const replySchema = z.object({
  title: z.string(),
  notes: z.array(z.object({ dayNo: z.int().min(1).max(99), text: z.string() })),
});

/** The best rated and the cheapest of each category: at most 56 reads. */
async function retrieveListings(
  context: Context,
  request: ParsedActionInput<'planning.planTrip'>,
  town: RegionId,
): Promise<Listing[]> {
  const runQuery = createListingQueryRunner(context);
  const trekRegion = NEAREST_TREKKING_REGIONS[request.region] ?? request.region;
  const queries = [
    ...(request.interests.includes('trekking')
      ? [{ category: 'trek', region: trekRegion, maxCount: 10 } as const]
      : []),
    ...(['hotel', 'homestay'] as const).map((category) => ({
      category,
      region: town,
      maxCount: 3,
    })),
    ...(['tour', 'activity'] as const).map((category) => ({ category, region: town, maxCount: 6 })),
  ];
  const batches = await Promise.all(
    queries.flatMap(({ maxCount, ...facets }) =>
      (['rating', 'priceLow'] as const).map((sort) =>
        runQuery({ terms: [getFacetTerm(facets)], sort, maxCount }),
      ),
    ),
  );
  return uniqueBy(batches.flat(), ({ id }) => id);
}

export const planTrip: Handler<'planning.planTrip'> = async (context, request, user) => {
  const { startDate, region, interests, budget: budgetPaisa } = request;
  if (startDate < toNepalDate(context.clock.now()))
    throw new ActionError('date_in_past', { field: 'startDate' });
  const dayCount = countDaysBetween(startDate, request.endDate) + 1;
  const town = (interests.includes('trekking') && GATEWAY_TOWNS[region]) || region;

  const listings = await retrieveListings(context, request, town);
  const minPricePaisa = Math.min(...listings.map(({ pricePaisa }) => pricePaisa));
  if (listings.length > 0 && budgetPaisa < minPricePaisa)
    throw new ActionError('budget_too_low', { field: 'budget', values: { minPricePaisa } });

  const trek = await chooseTrek(
    context,
    listings.filter(({ category }) => category === 'trek'),
    { startDate, dayCount, budgetPaisa },
  );
  const items = buildItinerary({
    dayCount,
    budgetPaisa,
    interests,
    townListings: listings,
    trek: trek && toPlanItem(trek.listing, trek.dayNo),
  });
  // Without its trek, a plan based in the gateway town would never reach the region.
  if (items.length === 0 || (town !== region && !trek))
    throw new ActionError('nothing_to_plan', { field: 'region' });

  const highlights = uniqueBy(items, ({ listingId }) => listingId)
    .slice(0, MAX_DESCRIBED_LISTINGS)
    .flatMap(({ listingId, dayNo }) =>
      listings
        .filter(({ id }) => id === listingId)
        .map((listing) => ({ dayNo, ...describeListing(listing) })),
    );
  return askModel(context, user, {
    name: 'trip_wording',
    instructions: INSTRUCTIONS,
    data: { region, dayCount, interests, highlights },
    replySchema,
    toResult(reply) {
      const title = keepGroundedSentences(reply.title, []).slice(0, MAX_TITLE_LENGTH);
      if (!title) throw new Error('The reply has no usable title');
      const days = Array.from({ length: dayCount }, (_, index) => {
        const dayNo = index + 1;
        const note = reply.notes.find(
          (candidate) => candidate.dayNo === dayNo && candidate.text.length <= MAX_NOTE_LENGTH,
        );
        const facts = summarizeDay({ items, trek, town, dayCount }, dayNo, user.language);
        return {
          dayNo,
          listingIds: [],
          summary: `${facts} ${keepGroundedSentences(note?.text ?? '', [])}`.trim(),
        };
      });
      return setPlanItems({ title, startDate, budgetPaisa, days }, items);
    },
  });
};
