import { formatDateTime, type Booking } from '@goreto/core';
import { t } from 'i18next';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Quote } from '../../components/base/Quote';
import { getSectionUrl } from '../../navigation/sections';

export function BookingHistory({ booking }: { booking: Booking }): ReactNode {
  const { id, history, reason, problemState } = booking;
  return (
    <>
      <ol className="my-2 ml-1 grid gap-2.5 border-l">
        {history.map(({ event, at, refundPaisa }, index) => (
          <li
            key={index}
            className="relative pl-4 before:absolute before:top-1.5 before:-left-[4.5px] before:size-2 before:rounded-full before:bg-green"
          >
            <p className="font-medium">{t(`bookingEvent.${event}`)}</p>
            <p className="text-xs text-muted">{formatDateTime(at)}</p>
            {refundPaisa > 0 && (
              <p className="text-xs text-amber">{t('bookings.historyRefund', { refundPaisa })}</p>
            )}
          </li>
        ))}
      </ol>
      {reason && <Quote caption={t('fields.reason')} text={reason} />}
      {problemState && (
        <Link href={getSectionUrl('attention', { tab: 'problems', id })} className="text-link">
          {t(`bookings.problemStates.${problemState}`)}
        </Link>
      )}
    </>
  );
}
