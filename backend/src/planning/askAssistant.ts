import {
  ActionError,
  getDefaultSort,
  MAX_CITED_LISTINGS,
  parseSearchText,
  resolveFollowUp,
  searchListings,
  searchTitles,
  toNepalDate,
  uniqueBy,
  type Listing,
  type ParsedActionInput,
} from '@goreto/core';
import * as z from 'zod';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { readRecords } from '../database/readRecords';
import { createListingQueryRunner } from '../listings/createListingQueryRunner';
import { listDatesOnSale } from '../listings/listDatesOnSale';
import { askModel } from './askModel';
import { describeListing } from './describeListing';
import { anonymizeText, keepGroundedSentences } from './modelText';

const SEARCH_READ_LIMIT = { pageSize: 16, maxReadCount: 48 };
/** Earlier questions only give context, and Devanagari costs about a token per letter. */
const MAX_EARLIER_QUESTION_LENGTH = 120;

const INSTRUCTIONS = `Answer "question" in at most four sentences, from "listings" only. "earlierQuestions" give context.
Prices are final and per person. If the listings do not answer the question, say so.
Fields: answer (text, naming listings by title), listingIds (the ids of the listings that you name, best first).`;

const replySchema = z.object({ answer: z.string(), listingIds: z.array(z.string()) });

async function retrieveListings(
  context: Context,
  { questions, citedListingIds }: ParsedActionInput<'planning.askAssistant'>,
): Promise<Listing[]> {
  const storedListings = await readRecords(
    context.db,
    citedListingIds.map((id) => context.collections.listings.doc(id)),
  );
  const cited = storedListings.filter(
    (listing): listing is Listing => listing?.status === 'published',
  );
  const followUp = resolveFollowUp(questions, cited);
  if (followUp.kind === 'aboutCited') return cited;

  const { filters, titleWords, excludedIds } = followUp;
  const runQuery = createListingQueryRunner(context);
  const today = toNepalDate(context.clock.now());
  const [titleMatches, { items, nextCursor }] = await Promise.all([
    searchTitles(runQuery, titleWords, filters, today),
    searchListings(runQuery, {
      filters,
      today,
      sort: getDefaultSort(filters),
      ...SEARCH_READ_LIMIT,
    }),
  ]);
  const listings = uniqueBy([...titleMatches, ...items], ({ id }) => id).filter(
    ({ id }) => !excludedIds.includes(id),
  );
  // A listing beyond the read limit may match, so "nothing fits" could be false.
  if (listings.length === 0 && nextCursor) throw new ActionError('question_too_broad');
  return listings.slice(0, MAX_CITED_LISTINGS);
}

export const askAssistant: Handler<'planning.askAssistant'> = async (context, input, user) => {
  const retrieved = await retrieveListings(context, input);
  if (retrieved.length === 0) return { answer: null, listings: [] };

  const questions = input.questions.map((question) => anonymizeText(question, user));
  const today = toNepalDate(context.clock.now());
  const descriptions = await Promise.all(
    retrieved.map(async (listing) => ({
      ...describeListing(listing),
      nextDepartures: await listDatesOnSale(context, listing, today),
    })),
  );
  return askModel(context, user, {
    name: 'assistant_answer',
    instructions: INSTRUCTIONS,
    data: {
      earlierQuestions: questions
        .slice(0, -1)
        .map((question) => question.slice(0, MAX_EARLIER_QUESTION_LENGTH)),
      question: questions.at(-1),
      listings: descriptions,
    },
    replySchema,
    toResult(reply) {
      const listings = [...new Set(reply.listingIds)].flatMap((id) =>
        retrieved.filter((listing) => listing.id === id),
      );
      const budgets = questions.flatMap(
        (question) => parseSearchText(question).maxPricePaisa ?? [],
      );
      const answer = keepGroundedSentences(reply.answer, [
        ...listings.map(({ pricePaisa }) => pricePaisa),
        ...budgets,
      ]);
      if (!answer) throw new Error('No sentence of the answer is grounded in the records');
      return { answer, listings };
    },
  });
};
