import { capacityField, MAX_CAPACITY, type Departure } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components';
import { FormError, StepperField, useActionForm } from '../../components/forms';
import { callAction } from '../../data/client';

/** Steps on the phone and saves once, so that a large change is one request. */
export function CapacityForm({ departure }: { departure: Departure }): ReactNode {
  const { control, submit, isSubmitting } = useActionForm({
    schema: z.object({ capacity: capacityField }),
    defaultValues: { capacity: departure.capacity },
    onSubmit: ({ capacity }) =>
      callAction('catalogue.updateDeparture', { departureId: departure.id, capacity }),
  });
  const isChanged = useWatch({ control, name: 'capacity' }) !== departure.capacity;
  return (
    <>
      <StepperField
        control={control}
        name="capacity"
        label={t('myDepartures.capacity')}
        hint={t('myDepartures.walkInHint')}
        min={departure.seatsTaken}
        max={MAX_CAPACITY}
      />
      <FormError control={control} />
      {isChanged && (
        <Button
          isCompact
          label={t('myDepartures.saveCapacity')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      )}
    </>
  );
}
