import NativePicker from '@react-native-community/datetimepicker';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet } from '../components';
import { colors } from '../theme';
import type { DateTimePickerProps } from './types';

/** Android's picker is a dialog of its own. iOS's is a view, so it goes in a sheet. */
export function DateTimePicker({ title, onClose, ...pickerProps }: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(pickerProps.value);
  if (Platform.OS === 'android') {
    return (
      <NativePicker
        {...pickerProps}
        onValueChange={(_event, date) => onClose(date)}
        onDismiss={() => onClose(null)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      <NativePicker
        {...pickerProps}
        value={value}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setValue(date)}
      />
      <Button label={t('common.done')} onPress={() => onClose(value)} />
    </Sheet>
  );
}
