import {
  addCalendarDays,
  getEndOfDay,
  REGION_IDS,
  toInstant,
  toNepalDate,
  type NepalDate,
  type Overview,
} from '@goreto/core';
import { AggregateField, type Query } from 'firebase-admin/firestore';
import type { Handler } from '../actions/types';
import type { Context } from '../context';

const PERIOD_COUNT = 10;
const DAYS_PER_PERIOD = { day: 1, week: 7, month: 30 };
const TOP_REGION_COUNT = 6;

function filterByDates(query: Query, field: string, fromDate: NepalDate, toDate: NepalDate): Query {
  return query.where(field, '>=', toInstant(fromDate)).where(field, '<', getEndOfDay(toDate));
}

async function countRecords(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

async function sumField(query: Query, field: string): Promise<number> {
  return (await query.aggregate({ total: AggregateField.sum(field) }).get()).data().total;
}

async function totalPeriod(
  { collections }: Context,
  fromDate: NepalDate,
  toDate: NepalDate,
): Promise<Overview['periods'][number]> {
  const [bookingCount, takenPaisa, refundedPaisa] = await Promise.all([
    countRecords(filterByDates(collections.bookings, 'createdAt', fromDate, toDate)),
    sumField(filterByDates(collections.payments, 'completedAt', fromDate, toDate), 'receivedPaisa'),
    sumField(filterByDates(collections.refunds, 'createdAt', fromDate, toDate), 'amountPaisa'),
  ]);
  return { fromDate, toDate, bookingCount, takenPaisa, refundedPaisa };
}

export const getOverview: Handler<'staff.getOverview'> = async (context, { period }) => {
  const today = toNepalDate(context.clock.now());
  const dayCount = DAYS_PER_PERIOD[period];
  const firstDate = addCalendarDays(today, 1 - PERIOD_COUNT * dayCount);
  const fromDates = Array.from({ length: PERIOD_COUNT }, (_, index) =>
    addCalendarDays(firstDate, index * dayCount),
  );
  const bookings = filterByDates(context.collections.bookings, 'createdAt', firstDate, today);

  const [periods, regions] = await Promise.all([
    Promise.all(
      fromDates.map((fromDate) =>
        totalPeriod(context, fromDate, addCalendarDays(fromDate, dayCount - 1)),
      ),
    ),
    Promise.all(
      REGION_IDS.map(async (region) => ({
        region,
        bookingCount: await countRecords(bookings.where('trip.region', '==', region)),
      })),
    ),
  ]);
  const topRegions = regions
    .filter(({ bookingCount }) => bookingCount > 0)
    .sort((first, second) => second.bookingCount - first.bookingCount);
  return { periods, topRegions: topRegions.slice(0, TOP_REGION_COUNT) };
};
