import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipRow } from '../base/Chip';
import { Field, type BoundFieldProps } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Option> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  label?: string;
  options: readonly Option[];
  getLabel(option: Option): string;
}

/** Chips for one choice, or for several when the field's value is an array. */
export function ChoiceField<Values extends FieldValues, Option extends string | number>(
  props: ChoiceFieldProps<Values, Option>,
): ReactNode {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const allowsSeveral = Array.isArray(field.value);
  const selected: Option[] = [field.value].flat();

  function toggleOption(option: Option): void {
    const toggled = selected.includes(option)
      ? selected.filter((other) => other !== option)
      : [...selected, option];
    field.onChange(allowsSeveral ? toggled : option);
  }

  return (
    <Field label={props.label} hint={props.hint} error={fieldState.error}>
      <ChipRow role={allowsSeveral ? 'group' : 'radiogroup'}>
        {props.options.map((option) => (
          <Chip
            key={option}
            role={allowsSeveral ? 'checkbox' : 'radio'}
            label={props.getLabel(option)}
            isSelected={selected.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
