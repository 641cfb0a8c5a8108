import {
  ActionError,
  formatMonthName,
  getFacetTerm,
  getRouteTerm,
  KNOWN_ROUTES,
  rankTreks,
  uniqueBy,
  type Listing,
} from '@goreto/core';
import * as z from 'zod';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { createListingQueryRunner } from '../listings/createListingQueryRunner';
import { askModel } from './askModel';
import { describeListing } from './describeListing';
import { keepGroundedSentences } from './modelText';

const LISTINGS_PER_ROUTE = 3;
const TOP_TREK_COUNT = 25;

const INSTRUCTIONS = `"treks" are already ranked, best first, with reasons and cautions. Do not reorder them.
Field: summary (two or three sentences on why the first suits "request", and how the next ones differ).`;

/** The best listings of every known route, so that a crowded route cannot hide the others. */
async function retrieveTreks(context: Context): Promise<Listing[]> {
  const runQuery = createListingQueryRunner(context);
  const batches = await Promise.all([
    runQuery({
      terms: [getFacetTerm({ category: 'trek' })],
      sort: 'rating',
      maxCount: TOP_TREK_COUNT,
    }),
    ...KNOWN_ROUTES.map(({ id }) =>
      runQuery({ terms: [getRouteTerm(id)], sort: 'rating', maxCount: LISTINGS_PER_ROUTE }),
    ),
  ]);
  return uniqueBy(batches.flat(), ({ id }) => id);
}

export const adviseTrek: Handler<'planning.adviseTrek'> = async (context, preferences, user) => {
  const advice = {
    ...rankTreks(await retrieveTreks(context), preferences),
    summary: null,
    modelError: null,
  };
  const { recommendations } = advice;
  if (recommendations.length === 0) return advice;

  // Past illness is health data, so it stays out of the request, along with the caution that reveals it.
  const request = {
    fitness: preferences.fitness,
    days: preferences.days,
    month: formatMonthName(preferences.month),
  };
  const treks = recommendations.map(({ listing, reasons, cautions }) => ({
    ...describeListing(listing),
    reasons,
    cautions: cautions.filter((caution) => caution !== 'pastIllness'),
  }));
  try {
    const summary = await askModel(context, user, {
      name: 'trek_summary',
      instructions: INSTRUCTIONS,
      data: { request, treks },
      replySchema: z.object({ summary: z.string() }),
      toResult: (reply) =>
        keepGroundedSentences(
          reply.summary,
          recommendations.map(({ listing }) => listing.pricePaisa),
        ),
    });
    return { ...advice, summary: summary || null };
  } catch (error) {
    if (!(error instanceof ActionError)) throw error;
    return { ...advice, modelError: { code: error.code, values: error.values } };
  }
};
