import type { EpochMs, Listing, NepalDate, NepalTime } from '@goreto/core';
import { isStay } from '@goreto/core/startup';
import { t } from 'i18next';

// Core's formats in the user's language, for values that stand outside a sentence.

export const formatMoney = (value: number): string => t('format.money', { value });
export const formatAltitude = (value: number): string => t('format.altitude', { value });
export const formatDay = (value: NepalDate): string => t('format.date', { value });
export const formatWeekday = (value: NepalDate): string => t('format.weekdate', { value });
export const formatBothCalendars = (value: NepalDate): string =>
  t('format.bothCalendars', { value });
export const formatBikramSambat = (value: NepalDate): string => t('format.bikramSambat', { value });
export const formatTimeOfDay = (value: NepalTime): string => t('format.time', { value });
export const formatInstant = (value: EpochMs): string => t('format.datetime', { value });

export function formatLength({ category, days }: Pick<Listing, 'category' | 'days'>): string {
  return t(isStay(category) ? 'format.nights' : 'format.days', { count: days });
}

export function formatParty({ category }: Pick<Listing, 'category'>, count: number): string {
  return t(isStay(category) ? 'format.guests' : 'format.travellers', { count });
}

/** Joins the facts that are present with a middle dot. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
