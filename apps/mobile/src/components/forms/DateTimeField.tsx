import { fromLocalDate, fromLocalTime, toLocalDate, toLocalTime } from '@goreto/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '../../data/useNow';
import { formatTimeOfDay, formatWeekday } from '../../i18n/format';
import { getServices } from '../../services';
import { Field, type BoundFieldProps } from './Field';
import { PickerRow } from './PickerRow';

const MODES = {
  date: { format: formatWeekday, toPicker: toLocalDate, fromPicker: fromLocalDate },
  time: { format: formatTimeOfDay, toPicker: toLocalTime, fromPicker: fromLocalTime },
};

/** Holds a Nepal date from today on, or a Nepal time. What the picker showed is stored, in any zone. */
export function DateTimeField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & { mode: 'date' | 'time' },
): ReactNode {
  const { control, name, label, mode } = props;
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { DateTimePicker } = getServices();
  const { format, toPicker, fromPicker } = MODES[mode];
  return (
    <Field error={fieldState.error}>
      <PickerRow
        label={label}
        value={format(field.value)}
        note={props.hint}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={toPicker(field.value)}
          minimumDate={mode === 'date' ? toLocalDate(today) : undefined}
          onClose={(picked) => {
            setIsOpen(false);
            if (picked) field.onChange(fromPicker(picked));
          }}
        />
      )}
    </Field>
  );
}
