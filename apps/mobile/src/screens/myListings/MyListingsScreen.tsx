import type { Listing } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, ListRow, RecordList, Touchable } from '../../components';
import { useLiveList } from '../../data/useLiveQuery';
import { TabPage } from '../../navigation/TabPage';
import { useUser } from '../../stores/session';
import { useListingDrafts } from '../listingWizard/listingDrafts';
import { OwnListingSummary } from './OwnListingSummary';

export function MyListingsScreen(): ReactNode {
  const navigation = useNavigation();
  const operatorId = useUser().id;
  const drafts = useListingDrafts();
  const listings = useLiveList<Listing>(['myListings'], (client, ...page) =>
    client.operators.watchListings({ operatorId }, ...page),
  );
  return (
    <TabPage title={t('myListings.title')}>
      <RecordList
        resource={listings}
        header={Object.entries(drafts).map(([listingId, { title }]) => (
          <Card key={listingId} isCompact>
            <ListRow
              icon="create"
              tone="orange"
              title={title || t('myListings.untitled')}
              subtitle={t('myListings.unfinished')}
              onPress={() => navigation.navigate('ListingWizard', { listingId })}
            />
          </Card>
        ))}
        empty={{
          icon: 'albums',
          title: t('myListings.emptyTitle'),
          message: t('myListings.emptyMessage'),
          action: {
            label: t('navigation.addListing'),
            onPress: () => navigation.navigate('ListingWizard'),
          },
        }}
        renderItem={(listing) => (
          <Touchable
            onPress={() => navigation.navigate('ManageListing', { listingId: listing.id })}
          >
            <Card isCompact>
              <OwnListingSummary listing={listing} />
            </Card>
          </Touchable>
        )}
      />
    </TabPage>
  );
}
