import type { Listing } from '@goreto/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Rail, RecordList, SectionHeading, type RecordListProps } from '../../components';
import { ListingCard } from './ListingCard';

const RAIL_CARD_WIDTH = 168;
/** Above this text size, two cards no longer fit side by side. */
const SINGLE_COLUMN_FONT_SCALE = 1.4;

export function ListingGrid(props: Omit<RecordListProps<Listing>, 'renderItem'>): ReactNode {
  const columnCount = useWindowDimensions().fontScale > SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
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
  const width =
    RAIL_CARD_WIDTH * Math.min(useWindowDimensions().fontScale, SINGLE_COLUMN_FONT_SCALE);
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
