import { MAX_SEARCH_TEXT_LENGTH } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Column, IconButton, Row } from '../../components';
import { InputBox, LengthCounter } from '../../components/forms';
import { recordSearch } from '../../stores/recentSearches';

interface SearchBoxProps {
  text: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  onSubmit(text: string): void;
}

export function SearchBox({ text, autoFocus, onChangeText, onSubmit }: SearchBoxProps): ReactNode {
  const isTooLong = text.length > MAX_SEARCH_TEXT_LENGTH;
  function submitText(): void {
    if (isTooLong) return;
    if (text.trim()) recordSearch(text.trim());
    onSubmit(text.trim());
  }
  return (
    <Column>
      <Row>
        <Column grow>
          <InputBox
            label={t('search.field')}
            placeholder={t('search.placeholder')}
            value={text}
            autoFocus={autoFocus}
            autoCorrect={false}
            enterKeyHint="search"
            isInvalid={isTooLong}
            onChangeText={onChangeText}
            onSubmitEditing={submitText}
          />
        </Column>
        <IconButton
          icon="search"
          fill="primary"
          color="inverse"
          label={t('search.title')}
          isDisabled={isTooLong}
          onPress={submitText}
        />
      </Row>
      {isTooLong && <LengthCounter length={text.length} limit={MAX_SEARCH_TEXT_LENGTH} />}
    </Column>
  );
}
