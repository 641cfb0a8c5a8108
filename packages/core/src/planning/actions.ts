import * as z from 'zod';
import { countDaysBetween } from '../dates/nepalDate';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import type { ErrorCode, ErrorValues } from '../errors';
import { createLineField, dateField, idField, rupeesField } from '../fields';
import type { Listing } from '../listings/records';
import { REGION_IDS } from '../places/regions';
import type { SearchFilters } from '../search/filters';
import { MAX_SEARCH_TEXT_LENGTH } from '../search/parseSearchText';
import type { WeatherCache } from '../weather/records';
import { INTERESTS } from './buildItinerary';
import { FITNESS_LEVELS, ILLNESS_HISTORIES, type TrekAdvice } from './rankTreks';
import { MAX_TRIP_DAYS, type TripPlanContent } from './records';

export const MAX_CONTEXT_QUESTIONS = 5;
export const MAX_CITED_LISTINGS = 4;

const questionField = createLineField(MAX_SEARCH_TEXT_LENGTH);

const tripRequestSchema = z
  .object({
    startDate: dateField,
    endDate: dateField,
    region: z.enum(REGION_IDS, 'place_required'),
    interests: z.array(z.enum(INTERESTS)).min(1, 'choose_one').max(INTERESTS.length),
    budget: rupeesField,
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'end_before_start',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_TRIP_DAYS, {
    path: ['endDate'],
    error: 'trip_too_long',
  });

export const planningActions = defineActions({
  'planning.getForecast': {
    access: 'authenticated',
    input: () => z.object({ listingId: idField }),
    output: declareType<WeatherCache>(),
  },
  'planning.interpretSearch': {
    access: 'user',
    input: () => z.object({ text: questionField }),
    output: declareType<SearchFilters>(),
  },
  'planning.askAssistant': {
    access: 'user',
    input: () =>
      z.object({
        /** The conversation's latest questions, oldest first. */
        questions: z.array(questionField).min(1).max(MAX_CONTEXT_QUESTIONS),
        /** What the previous answer cited. */
        citedListingIds: z.array(idField).max(MAX_CITED_LISTINGS),
      }),
    /** `answer` is null when nothing in the catalogue fits. */
    output: declareType<{ answer: string | null; listings: Listing[] }>(),
  },
  'planning.planTrip': {
    access: 'user',
    input: () => tripRequestSchema,
    output: declareType<TripPlanContent>(),
  },
  'planning.adviseTrek': {
    access: 'user',
    input: () =>
      z.object({
        fitness: z.enum(FITNESS_LEVELS),
        days: z.int('days_out_of_range').min(1).max(MAX_TRIP_DAYS),
        month: z.int().min(1).max(12),
        maxAltitudeM: z.int().min(0).max(9000),
        illness: z.enum(ILLNESS_HISTORIES),
      }),
    /** The ranking is returned even when the model fails to summarise it. */
    output: declareType<
      TrekAdvice & {
        summary: string | null;
        modelError: { code: ErrorCode; values: ErrorValues } | null;
      }
    >(),
  },
});
