import {
  canReportProblem,
  getProblemDeadline,
  MAX_PROBLEM_LENGTH,
  type Booking,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner } from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import { useLiveRecord } from '../../data/useLiveQuery';
import { useNow } from '../../data/useNow';

/** A reported problem and its outcome, or the traveller's way to report one. */
export function ProblemCard({
  booking,
  isTraveller,
}: {
  booking: Booking;
  isTraveller: boolean;
}): ReactNode {
  const now = useNow();
  const problem = useLiveRecord(
    'problem',
    booking.problemState && booking.id,
    (client) => client.bookings.watchProblem,
  ).data;
  if (problem) {
    return (
      <Banner
        tone={problem.state === 'open' ? 'orange' : 'grey'}
        icon="flag"
        title={t(`problems.state.${problem.state}`)}
        message={problem.resolution ?? problem.description}
      />
    );
  }
  if (!isTraveller || !canReportProblem(booking, now)) return null;
  return (
    <ReasonButton
      icon="flag-outline"
      label={t('problems.report')}
      sheet={{
        title: t('problems.report'),
        message: t('problems.message', { deadline: getProblemDeadline(booking) }),
        fieldLabel: t('problems.field'),
        lengthLimit: MAX_PROBLEM_LENGTH,
        submitLabel: t('common.sendReport'),
        onSubmit: (description) =>
          callAction('bookings.reportProblem', { bookingId: booking.id, description }),
      }}
    />
  );
}
