import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Column, IconButton, Row, Touchable } from '../../components';

interface SavedRowProps {
  listingId: string;
  title: string;
  isRemoving?: boolean;
  onRemove(): void;
  children: ReactNode;
}

/** A card that opens a listing, with a button that removes it from its list. */
export function SavedRow({
  listingId,
  title,
  isRemoving,
  onRemove,
  children,
}: SavedRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Card isCompact>
      <Row gap="xxs">
        <Column grow>
          <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId })}>
            {children}
          </Touchable>
        </Column>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('common.removeItem', { name: title })}
          isDisabled={isRemoving}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
