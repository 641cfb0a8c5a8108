import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../feedback/Banner';
import { useAnnouncement } from './useAnnouncement';
import { useScrollIntoView } from './useScrollIntoView';

/** A failed submission that belongs to no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  const view = useScrollIntoView(message);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View ref={view}>
      <Banner tone="red" icon="alert-circle" message={message} />
    </View>
  );
}
