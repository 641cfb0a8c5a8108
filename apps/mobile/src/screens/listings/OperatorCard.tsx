import type { Listing } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Avatar, Card, Column, Icon, Pill, Row, Text, Touchable } from '../../components';
import { useUser } from '../../stores/session';
import { MessageButton } from '../chat/MessageButton';

export function OperatorCard({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const isOwnListing = listing.operatorId === useUser().id;
  return (
    <Card isCompact>
      <Touchable
        onPress={() => navigation.navigate('OperatorProfile', { operatorId: listing.operatorId })}
      >
        <Row gap="md">
          <Avatar name={listing.operatorName} />
          <Column grow align="flex-start" gap="xxs">
            <Text variant="heading">{listing.operatorName}</Text>
            {listing.status === 'published' && (
              <Pill icon="shield-checkmark" label={t('listings.verifiedOperator')} />
            )}
          </Column>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Row>
      </Touchable>
      {!isOwnListing && (
        <MessageButton label={t('chat.messageOperator')} subject={{ listingId: listing.id }} />
      )}
    </Card>
  );
}
