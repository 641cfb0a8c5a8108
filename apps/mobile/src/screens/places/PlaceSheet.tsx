import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Sheet, Text } from '../../components';
import { InputBox } from '../../components/forms';
import { PlaceRows, type PlaceHandlers } from './PlaceRows';

interface PlaceSheetProps extends PlaceHandlers {
  title: string;
  onClose(): void;
  /** Shown above the places. */
  children?: ReactNode;
}

export function PlaceSheet({ title, onClose, children, ...handlers }: PlaceSheetProps): ReactNode {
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
      {children}
      <PlaceRows text={text} fallback={<Text>{t('search.noPlaceMessage')}</Text>} {...handlers} />
    </Sheet>
  );
}
