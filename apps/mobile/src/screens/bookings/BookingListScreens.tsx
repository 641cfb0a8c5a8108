import type { BookingParty, BookingTab } from '@goreto/client';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { RecordList, SegmentedControl } from '../../components';
import { TabPage } from '../../navigation/TabPage';
import { getExploreAction } from '../search/getExploreAction';
import { BookingCard } from './BookingCard';
import { BOOKING_TABS, useBookingList } from './useBookingList';

function BookingList({ party, tab }: { party: BookingParty; tab: BookingTab }): ReactNode {
  return (
    <RecordList
      resource={useBookingList(party, tab)}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={{
        icon: 'ticket',
        title: t(`bookings.emptyTitle.${tab}`),
        message: t(`bookings.emptyMessage.${party}`),
        action: party === 'travellerId' ? getExploreAction() : undefined,
      }}
    />
  );
}

function BookingTabs({ title, party }: { title: string; party: BookingParty }): ReactNode {
  const tabs = BOOKING_TABS[party];
  const [tab, setTab] = useState(tabs[0]);
  return (
    <TabPage
      title={title}
      toolbar={
        <SegmentedControl
          options={tabs}
          value={tab}
          getLabel={(option) => t(`bookings.tabs.${option}`)}
          onChange={setTab}
        />
      }
    >
      <BookingList key={tab} party={party} tab={tab} />
    </TabPage>
  );
}

export function TripsScreen(): ReactNode {
  return <BookingTabs title={t('bookings.mine')} party="travellerId" />;
}

export function IncomingBookingsScreen(): ReactNode {
  return <BookingTabs title={t('bookings.incoming')} party="operatorId" />;
}
