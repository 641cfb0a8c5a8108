import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, Column, IconButton, Rail, Row, StickyBar } from '../../components';
import { InputBox, LengthCounter } from '../../components/forms';
import { sizes, spacing } from '../../theme';

const COUNTER_FROM_FRACTION = 0.8;

interface ComposerProps {
  label: string;
  text: string;
  lengthLimit: number;
  /** Offered while the box is empty, and sent with one tap. */
  suggestions: string[];
  isBusy?: boolean;
  onChangeText(text: string): void;
  onSend(text: string): void;
}

export function Composer({
  label,
  text,
  lengthLimit,
  suggestions,
  isBusy,
  onChangeText,
  onSend,
}: ComposerProps): ReactNode {
  const { length } = text.trim();
  const emptyHeight = sizes.inputLine * useWindowDimensions().fontScale + 2 * spacing.md;
  return (
    <StickyBar>
      <Column grow gap="xs">
        {length === 0 && suggestions.length > 0 && (
          <Rail>
            {suggestions.map((suggestion) => (
              <Chip key={suggestion} label={suggestion} onPress={() => onSend(suggestion)} />
            ))}
          </Rail>
        )}
        {length > lengthLimit * COUNTER_FROM_FRACTION && (
          <LengthCounter length={length} limit={lengthLimit} />
        )}
        <Row>
          <Column grow>
            <InputBox
              multiline
              label={label}
              placeholder={label}
              value={text}
              readOnly={isBusy}
              isInvalid={length > lengthLimit}
              onChangeText={onChangeText}
              style={[styles.input, !text && { height: emptyHeight }]}
            />
          </Column>
          <IconButton
            icon="arrow-up"
            fill="primary"
            color="inverse"
            label={t('chat.send')}
            isDisabled={isBusy || length === 0 || length > lengthLimit}
            onPress={() => onSend(text.trim())}
          />
        </Row>
      </Column>
    </StickyBar>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, maxHeight: 120 },
});
