import type { Listing } from '@goreto/core';
import type { ReactNode } from 'react';
import {
  Rail,
  RecordList,
  SectionHeading,
  useIsLargeText,
  type RecordListProps,
} from '../../components';
import { ListingCard } from './ListingCard';

const RAIL_CARD_WIDTH = 168;
const LARGE_TEXT_RAIL_CARD_WIDTH = 240;

export function ListingGrid(props: Omit<RecordListProps<Listing>, 'renderItem'>): ReactNode {
  const columnCount = useIsLargeText() ? 1 : 2;
  return (
    <RecordList
      {...props}
      columnCount={columnCount}
      renderItem={(listing) => <ListingCard listing={listing} />}
    />
  );
}

export function ListingRail({
  title,
  listings,
}: {
  title?: string;
  listings: Listing[];
}): ReactNode {
  const width = useIsLargeText() ? LARGE_TEXT_RAIL_CARD_WIDTH : RAIL_CARD_WIDTH;
  if (listings.length === 0) return null;
  return (
    <>
      {title !== undefined && <SectionHeading title={title} />}
      <Rail>
        {listings.map((listing) => (
          <ListingCard key={listing.id} listing={listing} width={width} />
        ))}
      </Rail>
    </>
  );
}
