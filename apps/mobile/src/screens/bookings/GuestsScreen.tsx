import { getInputSchema, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Card, ResourcePage } from '../../components';
import { FormBody, TextField, useActionForm } from '../../components/forms';
import { callAction } from '../../data/client';
import type { PageProps } from '../../navigation/routes';
import { useLeaveWarning } from '../../navigation/useLeaveWarning';
import { useBooking } from './useBooking';

function GuestsForm({ booking }: { booking: Booking }): ReactNode {
  const guests = Array.from(
    { length: booking.travellers },
    (_, index) => booking.guests[index] ?? { name: '', nationality: '' },
  );
  const form = useActionForm({
    schema: getInputSchema('bookings.setGuests'),
    defaultValues: { bookingId: booking.id, guests },
    onSubmit: (values) => callAction('bookings.setGuests', values),
  });
  useLeaveWarning(form.formState);
  return (
    <FormBody form={form} submitLabel={t('common.save')}>
      <Banner tone="green" icon="document-text" message={t('guests.hint')} />
      {guests.map((_, index) => (
        <Card key={index} title={t('guests.person', { number: index + 1 })}>
          <TextField
            control={form.control}
            name={`guests.${index}.name`}
            label={t('account.name')}
            autoCapitalize="words"
          />
          <TextField
            control={form.control}
            name={`guests.${index}.nationality`}
            label={t('guests.nationality')}
            autoCapitalize="words"
          />
        </Card>
      ))}
    </FormBody>
  );
}

export function GuestsScreen({ route }: PageProps<'Guests'>): ReactNode {
  return (
    <ResourcePage title={t('guests.title')} resource={useBooking(route.params.bookingId)}>
      {(booking) => <GuestsForm booking={booking} />}
    </ResourcePage>
  );
}
