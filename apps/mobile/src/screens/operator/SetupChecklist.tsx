import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, IconSquare, ListRow, ProgressBar, Row, Text } from '../../components';
import { useToday } from '../../data/useNow';
import { hasOpenDates } from '../myListings/hasOpenDates';
import { useOwnListings } from '../myListings/useOwnListings';

/** The steps to a first sale. It is hidden while the operator has a listing on sale. */
export function SetupChecklist({ isVerified }: { isVerified: boolean }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const listings = useOwnListings().data;
  const published = listings?.filter(({ status }) => status === 'published') ?? [];
  if (!listings || published.some((listing) => hasOpenDates(listing, today))) return null;

  const listing = published[0] ?? listings.find(({ status }) => status === 'draft');
  function openListingPage(name: 'AddDepartures' | 'ManageListing'): void {
    if (listing) navigation.navigate(name, { listingId: listing.id });
    else navigation.navigate('ListingWizard');
  }
  const steps = [
    {
      name: 'verification',
      icon: 'shield-checkmark',
      isDone: isVerified,
      onPress: () => navigation.navigate('Verification'),
    },
    {
      name: 'listing',
      icon: 'trail-sign',
      isDone: listing !== undefined,
      onPress: () => navigation.navigate('ListingWizard'),
    },
    {
      name: 'dates',
      icon: 'calendar',
      isDone: listing !== undefined && hasOpenDates(listing, today),
      onPress: () => openListingPage('AddDepartures'),
    },
    {
      name: 'publishing',
      icon: 'megaphone',
      isDone: published.length > 0,
      onPress: () => openListingPage('ManageListing'),
    },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Card
      title={t('operator.setupTitle')}
      gap="sm"
      accessory={
        <Text variant="label">
          {t('operator.setupProgress', { doneCount, stepCount: steps.length })}
        </Text>
      }
    >
      <ProgressBar fraction={doneCount / steps.length} />
      {steps.map(({ name, icon, isDone, onPress }) =>
        isDone ? (
          <Row key={name} gap="md">
            <IconSquare name="checkmark" />
            <Text color="secondary" grow>
              {t(`operator.setupSteps.${name}`)}
            </Text>
          </Row>
        ) : (
          <ListRow
            key={name}
            icon={icon}
            tone="orange"
            title={t(`operator.setupSteps.${name}`)}
            onPress={onPress}
          />
        ),
      )}
    </Card>
  );
}
