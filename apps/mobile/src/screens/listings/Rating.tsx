import type { Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../../components';

export function Rating({
  ratingAvg,
  ratingCount,
}: Pick<Listing, 'ratingAvg' | 'ratingCount'>): ReactNode {
  const average = ratingAvg.toFixed(1);
  const label =
    ratingCount === 0
      ? t('listings.unrated')
      : t('listings.ratingLabel', { average, count: ratingCount });
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      <Icon name="star" size={13} color="star" />
      <Text variant="label">{ratingCount === 0 ? t('listings.unrated') : average}</Text>
      {ratingCount > 0 && <Text variant="caption">({ratingCount})</Text>}
    </Row>
  );
}
