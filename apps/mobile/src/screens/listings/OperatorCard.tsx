import type { Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Avatar, Card, Column, Pill, Row, Text } from '../../components';

export function OperatorCard({ listing }: { listing: Listing }): ReactNode {
  return (
    <Card isCompact>
      <Row gap="md">
        <Avatar name={listing.operatorName} />
        <Column grow align="flex-start" gap="xxs">
          <Text variant="heading">{listing.operatorName}</Text>
          {listing.status === 'published' && (
            <Pill icon="shield-checkmark" label={t('listings.verifiedOperator')} />
          )}
        </Column>
      </Row>
    </Card>
  );
}
