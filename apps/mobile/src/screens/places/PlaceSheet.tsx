import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Sheet, Text } from '../../components';
import { InputBox } from '../../components/forms';
import { PlaceRows, type PlaceHandlers } from './PlaceRows';

export function PlaceSheet({
  title,
  onClose,
  ...handlers
}: PlaceHandlers & { title: string; onClose(): void }): ReactNode {
  const [text, setText] = useState('');
  return (
    <Sheet title={title} onClose={onClose}>
      <InputBox
        icon="search"
        label={t('search.findPlace')}
        placeholder={t('search.findPlace')}
        value={text}
        onChangeText={setText}
      />
      <PlaceRows text={text} fallback={<Text>{t('search.noPlaceMessage')}</Text>} {...handlers} />
    </Sheet>
  );
}
