import { BOOKING_STATUSES, formatDate, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Tabs } from '../../components/base/Tabs';
import { SearchForm } from '../../components/forms/SearchForm';
import { SectionHeader } from '../../components/layout/PageHeader';
import { createColumn, createMoneyColumn } from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { SearchResults } from '../../components/tables/SearchResults';
import type { Column } from '../../components/tables/Table';
import { useLiveList } from '../../data/useLiveQuery';
import {
  selectRecord,
  useSearchText,
  useSelectedId,
  useSelectedTab,
} from '../../navigation/urlState';
import { BookingDialog } from './BookingDialog';
import { findBookings } from './findBookings';
import { getTravellerName } from './getTravellerName';
import { StatusPill } from './StatusPill';

const TABS = ['all', ...BOOKING_STATUSES] as const;

function createColumns(): Column<Booking>[] {
  return [
    createColumn(t('fields.reference'), ({ reference }) => reference),
    createColumn(t('fields.traveller'), getTravellerName),
    createColumn(t('fields.listing'), ({ trip }) => trip.title),
    createColumn(t('fields.starts'), ({ startDate }) => formatDate(startDate)),
    createColumn(t('fields.status'), ({ status }) => <StatusPill status={status} />),
    createMoneyColumn(t('fields.paid'), ({ paidPaisa }) => paidPaisa),
    createMoneyColumn(t('fields.total'), ({ totalPaisa }) => totalPaisa),
  ];
}

function LatestBookings({ tab }: { tab: (typeof TABS)[number] }): ReactNode {
  const bookings = useLiveList<Booking>(tab, (client, maxCount, observer) =>
    client.staff.watchBookings(tab === 'all' ? {} : { status: tab }, maxCount, observer),
  );
  return (
    <RecordTable
      label={t('bookings.latest')}
      resource={bookings}
      columns={createColumns()}
      onOpen={selectRecord}
      empty={{ icon: 'bookings', title: t('bookings.emptyTitle'), message: t('bookings.empty') }}
    />
  );
}

export function BookingsScreen(): ReactNode {
  const searchText = useSearchText();
  const selectedId = useSelectedId();
  const tab = useSelectedTab(TABS);
  return (
    <>
      <SectionHeader name="bookings">
        <SearchForm label={t('bookings.search')} />
      </SectionHeader>
      {searchText ? (
        <SearchResults section="bookings" columns={createColumns()} findRows={findBookings} />
      ) : (
        <>
          <Tabs
            label={t('fields.status')}
            tabs={TABS}
            selectedTab={tab}
            getLabel={(name) => (name === 'all' ? t('bookings.all') : t(`bookingStatus.${name}`))}
          />
          <LatestBookings key={tab} tab={tab} />
        </>
      )}
      {selectedId && <BookingDialog key={selectedId} id={selectedId} />}
    </>
  );
}
