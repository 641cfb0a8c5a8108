import { formatDate, formatPhone, formatRupees, type Booking } from '@goreto/core';
import { t } from 'i18next';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { formatDateRange } from '../../i18n/formatDateRange';
import { getSectionUrl } from '../../navigation/sections';
import { getTravellerName } from './getTravellerName';
import { StatusPill } from './StatusPill';

/** Rows for an enclosing `FactList`. */
export function TripFacts({ booking }: { booking: Booking }): ReactNode {
  return (
    <>
      <Fact label={t('fields.status')}>
        <StatusPill status={booking.status} />
      </Fact>
      <Fact label={t('fields.listing')}>{booking.trip.title}</Fact>
      <Fact label={t('bookings.dates')}>{formatDateRange(booking.startDate, booking.endDate)}</Fact>
      <Fact label={t('fields.traveller')}>
        {getTravellerName(booking)}
        <span className="block font-normal text-muted">{formatPhone(booking.contactPhone)}</span>
      </Fact>
      <Fact label={t('fields.operator')}>
        <Link href={getSectionUrl('operators', { id: booking.operatorId })} className="text-link">
          {booking.trip.operatorName}
        </Link>
        <span className="block font-normal text-muted">
          {formatPhone(booking.trip.operatorPhone)}
        </span>
      </Fact>
    </>
  );
}

export function PriceFacts({ booking }: { booking: Booking }): ReactNode {
  const { travellers, pricePaisa, discountPaisa } = booking;
  return (
    <FactList>
      <Fact label={t('bookings.travellers')}>
        {t('bookings.unitPrice', { travellers, pricePaisa })}
      </Fact>
      {discountPaisa > 0 && <Fact label={t('rewards.reward')}>{formatRupees(-discountPaisa)}</Fact>}
      <Fact label={t('fields.total')}>{formatRupees(booking.totalPaisa)}</Fact>
      <Fact label={t('bookings.paymentKinds.deposit')}>{formatRupees(booking.depositPaisa)}</Fact>
      <Fact label={t('bookings.balanceDueDate')}>{formatDate(booking.balanceDueDate)}</Fact>
      <Fact label={t('statement.refundedPaisa')}>{formatRupees(booking.refundedPaisa)}</Fact>
      <Fact label={t('bookings.netPaid')}>{formatRupees(booking.paidPaisa)}</Fact>
    </FactList>
  );
}
