import type { Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Photo, Pill, Row, Text, Touchable } from '../../components';
import { formatLength, formatMoney, joinFacts } from '../../i18n/format';
import { colors, radii, shadows, spacing } from '../../theme';
import { WishlistButton } from '../saved/WishlistButton';
import { CATEGORY_STYLES } from './categoryStyles';
import { Rating } from './Rating';
import { showListing } from './useListing';

export function ListingCard({ listing, width }: { listing: Listing; width?: number }): ReactNode {
  return (
    <View testID="listing-card" style={[styles.card, { width }]}>
      <Touchable onPress={() => showListing(listing)} style={styles.content}>
        <Photo photoId={listing.photos[0]} style={styles.photo} />
        <Column gap="xxs" style={styles.facts}>
          <Text variant="strong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="caption">
            {joinFacts(t(`region.${listing.region}`), formatLength(listing))}
          </Text>
          <Row wrap gap="xxs" justify="space-between" style={styles.footer}>
            <Text variant="strong" color="primary">
              {formatMoney(listing.pricePaisa)}
            </Text>
            <Rating {...listing} />
          </Row>
        </Column>
        <View style={styles.badge}>
          <Pill
            label={t(`category.${listing.category}`)}
            tone={CATEGORY_STYLES[listing.category].tone}
          />
        </View>
      </Touchable>
      <View style={styles.heart}>
        <WishlistButton listing={listing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  content: { flexGrow: 1 },
  photo: {
    aspectRatio: 1 / 0.68,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  facts: { flexGrow: 1, padding: 10 },
  footer: { marginTop: 'auto', paddingTop: spacing.xxs },
  heart: { position: 'absolute', top: 0, right: 0 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
