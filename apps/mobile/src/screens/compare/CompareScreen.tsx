import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Banner,
  Bullet,
  Button,
  EmptyState,
  Header,
  Page,
  Rail,
  ScrollBody,
  StaleBanner,
} from '../../components';
import { useServerQuery } from '../../data/useServerQuery';
import type { PageProps } from '../../navigation/routes';
import { removeFromComparison, useComparedTreks } from '../../stores/comparison';
import { spacing } from '../../theme';
import { ComparisonTable } from './ComparisonTable';

/** Four columns fit a 360-point screen. With larger text the table scrolls sideways. */
const COLUMN_WIDTH = 82;

export function CompareScreen({ navigation }: PageProps<'Compare'>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const savedTreks = useComparedTreks();
  const listingIds = savedTreks.map(({ id }) => id);
  const resource = useServerQuery(['comparison', listingIds], (client) =>
    Promise.all(listingIds.map(client.listings.fetchListing)),
  );
  const treks = (resource.data ?? savedTreks).filter((trek) => trek !== null);
  const withdrawnTreks = savedTreks.filter((_, index) => resource.data?.[index] === null);
  const findAction = {
    label: t('compare.findTreks'),
    onPress: () => navigation.navigate('SearchResults', { category: 'trek' }),
  };
  return (
    <Page>
      <Header title={t('navigation.drawer.Compare.title')} />
      <ScrollBody>
        <StaleBanner resource={resource} />
        {withdrawnTreks.map(({ id, title }) => (
          <Banner
            key={id}
            tone="grey"
            icon="eye-off"
            title={title}
            message={t('errors.listing_unavailable')}
          >
            <Button
              isCompact
              variant="neutral"
              label={t('common.removeItem', { name: title })}
              onPress={() => removeFromComparison(id)}
            />
          </Banner>
        ))}
        {treks.length < 2 && (
          <EmptyState
            icon="git-compare"
            tone="blue"
            title={t(treks.length === 0 ? 'compare.emptyTitle' : 'compare.addAnother')}
            message={t('compare.emptyMessage')}
            action={findAction}
          />
        )}
        {treks.length > 0 && (
          <Rail>
            <ComparisonTable
              treks={treks}
              width={Math.max(width - 2 * spacing.lg, treks.length * COLUMN_WIDTH * fontScale)}
            />
          </Rail>
        )}
        {treks.length > 1 && <Bullet text={t('compare.legend')} />}
      </ScrollBody>
    </Page>
  );
}
