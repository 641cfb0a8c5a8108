import { calculateAverageRating, toNepalDate } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Avatar, Button, Card, Pill, ResourcePage, Text } from '../../components';
import { useLiveRecord } from '../../data/useLiveQuery';
import { usePagedQuery } from '../../data/usePagedQuery';
import type { PageProps } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { ListingGrid } from '../listings/ListingLists';
import { Rating } from '../listings/Rating';

export function OperatorProfileScreen({
  route,
  navigation,
}: PageProps<'OperatorProfile'>): ReactNode {
  const { operatorId } = route.params;
  const isAdmin = useUser().role === 'admin';
  const profileResource = useLiveRecord(
    'operatorProfile',
    operatorId,
    (client) => client.operators.watchProfile,
  );
  const listings = usePagedQuery(['listings', { operatorId }], (client, cursor) =>
    client.listings.fetchPublished({ operatorId }, cursor),
  );
  return (
    <ResourcePage title={t('navigation.roles.operator')} resource={profileResource}>
      {(profile) => (
        <ListingGrid
          resource={listings}
          empty={{
            icon: 'trail-sign',
            title: t('home.emptyTitle'),
            message: t('operator.nothingOnSale'),
          }}
          header={
            <Card align="center" gap="sm">
              <Avatar name={profile.businessName} size={64} />
              <Text variant="title" role="heading" align="center">
                {profile.businessName}
              </Text>
              <Rating
                ratingAvg={calculateAverageRating(profile)}
                ratingCount={profile.ratingCount}
              />
              {profile.verifiedAt !== null && (
                <>
                  <Pill icon="shield-checkmark" label={t('listings.verifiedOperator')} />
                  <Text variant="caption" align="center">
                    {t('operator.checkedOn', { date: toNepalDate(profile.verifiedAt) })}
                  </Text>
                </>
              )}
              {isAdmin && (
                <Button
                  isCompact
                  variant="outline"
                  label={t('admin.reviewTitle')}
                  onPress={() => navigation.navigate('OperatorReview', { operatorId })}
                />
              )}
            </Card>
          }
        />
      )}
    </ResourcePage>
  );
}
