import { fromLocalDate, fromLocalTime, toLocalDate, toLocalTime } from '@goreto/core/startup';
import type { DateTimePickerProps } from '@goreto/mobile/src/device/types';
import { useEffect, useEffectEvent } from 'react';
import { createButton, createElement, showSystemDialog } from './showSystemDialog';

export function DateTimePicker({ title, mode, value, onClose }: DateTimePickerProps): null {
  const showPicker = useEffectEvent(async () => {
    const [format, parse] =
      mode === 'date' ? [fromLocalDate, toLocalDate] : [fromLocalTime, toLocalTime];
    const input = createElement(
      'input',
      { type: mode, ariaLabel: title, value: format(value) },
      'min-height: 44px; font: inherit',
    );
    const text = await showSystemDialog<string>(title, (finish) => [
      input,
      createButton('Done', () => finish(input.value)),
    ]);
    onClose(text ? parse(text) : null);
  });
  useEffect(() => void showPicker(), []);
  return null;
}
