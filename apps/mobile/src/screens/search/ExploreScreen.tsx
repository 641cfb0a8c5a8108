import { REGION_IDS, TOWN_IDS, type RegionSummary } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Page,
  ResourceBody,
  Row,
  SectionHeading,
  useIsLargeText,
} from '../../components';
import { TabHeader } from '../../navigation/TabHeader';
import { SearchLauncher } from '../home/SearchLauncher';
import { RegionTile, useRegionSummaries } from '../listings/RegionTile';
import { SearchShortcuts } from './SearchShortcuts';

function isTown({ id }: RegionSummary): boolean {
  return TOWN_IDS.some((townId) => townId === id);
}

function RegionGrid({ title, regions }: { title: string; regions: RegionSummary[] }): ReactNode {
  const cellStyle = useIsLargeText() ? styles.fullCell : styles.halfCell;
  if (regions.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <Row wrap>
        {regions.map((region) => (
          <View key={region.id} style={cellStyle}>
            <RegionTile region={region} />
          </View>
        ))}
      </Row>
    </>
  );
}

export function ExploreScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Page>
      <TabHeader />
      <SearchLauncher />
      <ResourceBody resource={useRegionSummaries(REGION_IDS.length)}>
        {(regions) =>
          regions.length === 0 ? (
            <EmptyState
              icon="compass"
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
            />
          ) : (
            <>
              <RegionGrid
                title={t('search.trekkingRegions')}
                regions={regions.filter((region) => !isTown(region))}
              />
              <SearchShortcuts
                onSelect={(text) => navigation.navigate('SearchResults', { text })}
              />
              <RegionGrid title={t('search.towns')} regions={regions.filter(isTown)} />
            </>
          )
        }
      </ResourceBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  halfCell: { flexGrow: 1, flexBasis: '45%' },
  fullCell: { width: '100%' },
});
