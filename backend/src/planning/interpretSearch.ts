import {
  CATEGORIES,
  DIFFICULTIES,
  PAISA_PER_RUPEE,
  parseSearchText,
  REGION_IDS,
} from '@goreto/core';
import * as z from 'zod';
import type { Handler } from '../actions/types';
import { askModel } from './askModel';
import { anonymizeText } from './modelText';

const INSTRUCTIONS = `Turn the search "text" into filters. Use null for whatever it does not ask for.
Fields: category (${CATEGORIES.join(', ')}), region (${REGION_IDS.join(', ')}),
difficulty (${DIFFICULTIES.join(', ')}; treks only), maxPriceNpr, minDays, maxDays.`;

const replySchema = z.object({
  category: z.enum(CATEGORIES).nullable(),
  region: z.enum(REGION_IDS).nullable(),
  difficulty: z.enum(DIFFICULTIES).nullable(),
  maxPriceNpr: z.int().min(0).max(10_000_000).nullable(),
  minDays: z.int().min(0).max(365).nullable(),
  maxDays: z.int().min(0).max(365).nullable(),
});

export const interpretSearch: Handler<'planning.interpretSearch'> = (context, { text }, user) =>
  askModel(context, user, {
    name: 'search_filters',
    instructions: INSTRUCTIONS,
    data: { text: anonymizeText(text, user) },
    replySchema,
    toResult({ maxPriceNpr, ...reply }) {
      const filters = {
        ...reply,
        maxPricePaisa: parseSearchText(text).hasForeignCurrency
          ? null
          : (maxPriceNpr ?? 0) * PAISA_PER_RUPEE,
      };
      // Small models write 0 as often as null for "no limit".
      return Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
    },
  });
