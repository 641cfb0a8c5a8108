import type { RegionSummary } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo, Text, Touchable } from '../../components';
import type { Resource } from '../../data/resource';
import { useServerQuery } from '../../data/useServerQuery';
import { colors, radii, spacing } from '../../theme';

export function useRegionSummaries(maxCount: number): Resource<RegionSummary[]> {
  return useServerQuery(['regions', maxCount], (client) => client.listings.fetchRegions(maxCount));
}

export function RegionTile({
  region,
  width,
}: {
  region: RegionSummary;
  width?: number;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('SearchResults', { region: region.id })}
      style={[styles.tile, { minWidth: width }]}
    >
      <Photo photoId={region.photoId} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.transparent, colors.photoScrim]}
        locations={[0, 0.5]}
        style={styles.caption}
      >
        <Text variant="heading" color="inverse">
          {t(`region.${region.id}`)}
        </Text>
        <Text variant="caption" color="inverse">
          {t('listings.count', { count: region.listingCount })}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 124,
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: spacing.md, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
});
