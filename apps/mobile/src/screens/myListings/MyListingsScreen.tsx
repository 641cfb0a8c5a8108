import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, ListRow, RecordList, Touchable } from '../../components';
import { TabPage } from '../../navigation/TabPage';
import { useListingDrafts } from '../listingWizard/listingDrafts';
import { OwnListingSummary } from './OwnListingSummary';
import { useOwnListings } from './useOwnListings';

export function MyListingsScreen(): ReactNode {
  const navigation = useNavigation();
  const drafts = useListingDrafts();
  const listings = useOwnListings();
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
              subtitle={t(
                listings.data?.some(({ id }) => id === listingId)
                  ? 'myListings.unsavedChanges'
                  : 'myListings.unfinished',
              )}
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
