import { listPackingItems } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Icon, Pill, Row, Text, Touchable } from '../../components';
import { updateTripPack, type TripPack } from '../../stores/tripPacks';

export function PackingCard({ pack: { booking, packedItems } }: { pack: TripPack }): ReactNode {
  const items = listPackingItems(booking);
  return (
    <Card
      title={t('tripPack.packing')}
      icon="bag-handle"
      gap="xs"
      accessory={<Pill label={`${packedItems.length} / ${items.length}`} />}
    >
      {items.map((item) => {
        const isPacked = packedItems.includes(item);
        const toggledItems = isPacked
          ? packedItems.filter((other) => other !== item)
          : [...packedItems, item];
        return (
          <Touchable
            key={item}
            role="checkbox"
            aria-checked={isPacked}
            onPress={() => updateTripPack(booking.id, { packedItems: toggledItems })}
          >
            <Row gap="md">
              <Icon
                name={isPacked ? 'checkbox' : 'square-outline'}
                size={24}
                color={isPacked ? 'primary' : 'secondary'}
              />
              <Text grow>{t(`tripPack.items.${item}`)}</Text>
            </Row>
          </Touchable>
        );
      })}
    </Card>
  );
}
