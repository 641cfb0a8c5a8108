import type { WaitlistEntry } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Button } from '../../components';
import { callAction } from '../../data/client';
import { useLiveQuery } from '../../data/useLiveQuery';
import { useTask } from '../../data/useTask';
import { useUser } from '../../stores/session';

/** Offered when a departure has too few seats for the party. */
export function WaitlistCard({
  departureId,
  travellers,
}: Pick<WaitlistEntry, 'departureId' | 'travellers'>): ReactNode {
  const userId = useUser().id;
  const { data: [entry] = [] } = useLiveQuery<WaitlistEntry[]>(
    ['waitlist', departureId],
    (client, observer) => client.saved.watchWaitlist({ userId, departureId }, 1, observer),
  );
  const toggleTask = useTask(() =>
    entry
      ? callAction('bookings.leaveWaitlist', { departureId })
      : callAction('bookings.joinWaitlist', { departureId, travellers }),
  );
  return (
    <Banner
      tone={entry ? 'green' : 'orange'}
      icon="hourglass"
      title={t(entry ? 'waitlist.joined' : 'waitlist.noRoom')}
      message={t('waitlist.message', { travellers: entry?.travellers ?? travellers })}
    >
      <Button
        isCompact
        variant={entry ? 'neutral' : 'primary'}
        label={t(entry ? 'waitlist.leave' : 'waitlist.join')}
        isBusy={toggleTask.isRunning}
        onPress={toggleTask.run}
      />
    </Banner>
  );
}
