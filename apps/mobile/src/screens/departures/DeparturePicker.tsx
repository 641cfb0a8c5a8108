import {
  countSeatsLeft,
  formatMonthName,
  isOnSale,
  type Departure,
  type Listing,
  type NepalDate,
} from '@goreto/core';
import { t } from 'i18next';
import { Fragment, useState, type ReactNode } from 'react';
import {
  Column,
  Divider,
  Icon,
  IconButton,
  Pill,
  ResourceFallback,
  Row,
  SplitRow,
  Text,
  Touchable,
} from '../../components';
import { useLiveQuery } from '../../data/useLiveQuery';
import { useNow, useToday } from '../../data/useNow';
import { openSavedCopy } from '../../data/useSavedCopy';
import { formatBikramSambat, formatWeekday } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { DepartureCalendar } from './DepartureCalendar';
import { formatSeatsLeft } from './formatSeatsLeft';

/** A listing has one departure a day at most: a month, today's closed one, and one to show that more follow. */
const PAGE_SIZE = 33;
const MAX_ROW_COUNT = 6;
const LOW_SEAT_COUNT = 3;

export interface DeparturePickerProps {
  listing: Listing;
  onSelect(departure: Departure): void;
}

function DepartureRow({
  listing,
  departure,
  onSelect,
}: DeparturePickerProps & { departure: Departure }): ReactNode {
  return (
    <Touchable onPress={() => onSelect(departure)}>
      <Row>
        <SplitRow
          grow
          gap="xs"
          accessory={
            <Pill
              tone={countSeatsLeft(departure) > LOW_SEAT_COUNT ? 'green' : 'orange'}
              label={formatSeatsLeft(listing, departure)}
            />
          }
        >
          <Text variant="strong">{formatWeekday(departure.startDate)}</Text>
          <Text variant="caption">{formatBikramSambat(departure.startDate)}</Text>
        </SplitRow>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Touchable>
  );
}

/** A listing's departures on sale, one month at a time. Months with none are skipped. */
export function DeparturePicker({ listing, onSelect }: DeparturePickerProps): ReactNode {
  const now = useNow();
  const today = useToday();
  const language = useLanguage();
  const [pageStarts, setPageStarts] = useState<NepalDate[]>([]);
  const range = {
    listingId: listing.id,
    fromDate: pageStarts.at(-1) ?? today,
    maxCount: PAGE_SIZE,
  };
  const resource = useLiveQuery<Departure[]>(
    ['departures', listing.id, pageStarts.at(-1)],
    (client, observer) =>
      client.listings.watchDepartures({ ...range, statuses: ['open'] }, observer),
  );

  const onSale = (resource.data ?? []).filter((departure) => isOnSale(listing, departure, now));
  const month = (onSale[0]?.startDate ?? range.fromDate).slice(0, 7);
  const departures = onSale.filter(({ startDate }) => startDate.startsWith(month));
  const nextStart = onSale[departures.length]?.startDate;

  function selectDeparture(departure: Departure): void {
    // The booking form can then quote it at once, with or without a network.
    openSavedCopy(['departure', departure.id]).save(departure);
    onSelect(departure);
  }

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('departures.earlier')}
          isDisabled={pageStarts.length === 0}
          onPress={() => setPageStarts(pageStarts.slice(0, -1))}
        />
        <Text variant="heading" align="center" aria-live="polite" grow>
          {formatMonthName(Number(month.slice(5)), language)} {month.slice(0, 4)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('departures.later')}
          isDisabled={!nextStart}
          onPress={() => nextStart && setPageStarts([...pageStarts, nextStart])}
        />
      </Row>
      {!resource.data && <ResourceFallback resource={resource} placeholderRowCount={1} />}
      {resource.data && departures.length === 0 && (
        <Text align="center">{t('departures.none')}</Text>
      )}
      {departures.length > MAX_ROW_COUNT ? (
        <DepartureCalendar month={month} departures={departures} onSelect={selectDeparture} />
      ) : (
        departures.map((departure) => (
          <Fragment key={departure.id}>
            <Divider />
            <DepartureRow listing={listing} departure={departure} onSelect={selectDeparture} />
          </Fragment>
        ))
      )}
    </Column>
  );
}
