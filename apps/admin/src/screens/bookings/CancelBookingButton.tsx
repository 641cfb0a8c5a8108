import type { Booking } from '@goreto/core';
import type { ReactNode } from 'react';
import { ReasonField } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';

export function CancelBookingButton({ booking }: { booking: Booking }): ReactNode {
  const { id, reference, paidPaisa } = booking;
  return (
    <FormButton
      variant="danger"
      wording="cancelBooking"
      values={{ reference, paidPaisa }}
      action="staff.cancelBooking"
      input={{ bookingId: id, reason: '' }}
    >
      <ReasonField />
    </FormButton>
  );
}
