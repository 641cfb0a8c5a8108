import { findSeatError, isStay, MAX_TRAVELLERS, type Quote } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button, Card, Column, ScrollBody, Sheet, StickyBar, Text } from '../../components';
import { Field, FormError, PhoneField, PickerRow, StepperField } from '../../components/forms';
import { formatBikramSambat, formatLength, formatWeekday, joinFacts } from '../../i18n/format';
import { DeparturePicker } from '../departures/DeparturePicker';
import { formatSeatsLeft } from '../departures/formatSeatsLeft';
import { TripSummary } from '../listings/TripSummary';
import { VoucherCard } from '../rewards/VoucherCard';
import { WaitlistCard } from '../saved/WaitlistCard';
import { BookingTermsCard } from './BookingTermsCard';
import { QuoteCard } from './QuoteCard';
import { useBookingForm, type BookingFormOptions } from './useBookingForm';

interface PayButtonProps {
  quote: Quote | null;
  isBusy: boolean;
  onPress(): void;
}

/** Repeats the total and the main term, whose cards are below the fold on a small phone. */
function PayButton({ quote, ...props }: PayButtonProps): ReactNode {
  const label = quote
    ? t('bookingForm.pay', { amountPaisa: quote.depositPaisa })
    : t('bookingForm.continue');
  return (
    <Column grow gap="sm">
      {quote && (
        <Text variant="caption" align="center">
          {t('bookingForm.payNote', {
            totalPaisa: quote.totalPaisa,
            context: quote.balancePaisa === 0 ? 'paidInFull' : undefined,
          })}
        </Text>
      )}
      <Button icon="wallet" label={label} {...props} />
    </Column>
  );
}

export function BookingForm(props: BookingFormOptions): ReactNode {
  const { listing } = props;
  const navigation = useNavigation();
  const {
    form,
    departure,
    travellers,
    quote,
    heldBookingId,
    voucher,
    isVoucherApplied,
    setIsVoucherApplied,
  } = useBookingForm(props);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'departureId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const context = isStay(listing.category) ? 'stay' : undefined;
  const dateLabel = t('bookingForm.date', { context });

  return (
    <>
      <ScrollBody>
        <Card isCompact>
          <TripSummary
            photoId={listing.photos[0]}
            title={listing.title}
            lines={[joinFacts(formatLength(listing), listing.operatorName)]}
          />
        </Card>
        <FormError control={control} />
        {heldBookingId && (
          <Button
            variant="outline"
            label={t('bookingForm.openHeld')}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: heldBookingId })}
          />
        )}
        <Card gap="lg">
          <Field error={fieldState.error}>
            <PickerRow
              label={dateLabel}
              value={departure ? formatWeekday(departure.startDate) : t('bookingForm.chooseDate')}
              note={
                departure
                  ? joinFacts(
                      formatBikramSambat(departure.startDate),
                      formatSeatsLeft(listing, departure),
                    )
                  : undefined
              }
              isInvalid={fieldState.invalid}
              onPress={() => setIsPickerOpen(true)}
            />
          </Field>
          <StepperField
            control={control}
            name="travellers"
            label={t('bookingForm.party', { context })}
            hint={t('bookingForm.partyHint', { limit: MAX_TRAVELLERS })}
            min={1}
            max={MAX_TRAVELLERS}
          />
          <PhoneField
            control={control}
            name="contactPhone"
            label={t('bookingForm.phone')}
            hint={t('bookingForm.phoneHint')}
          />
        </Card>
        {quote && departure && !form.isSubmitting && findSeatError(departure, travellers) && (
          <WaitlistCard departureId={departure.id} travellers={travellers} />
        )}
        {voucher && (
          <VoucherCard
            voucher={voucher}
            quote={quote}
            isApplied={isVoucherApplied}
            onChange={setIsVoucherApplied}
          />
        )}
        {quote && (
          <QuoteCard quote={quote} pricePaisa={listing.pricePaisa} travellers={travellers} />
        )}
        <BookingTermsCard isPaidInFull={quote?.balancePaisa === 0} />
      </ScrollBody>
      <StickyBar>
        {field.value ? (
          <PayButton quote={quote} isBusy={form.isSubmitting} onPress={form.submit} />
        ) : (
          <Button
            grow
            icon="calendar"
            label={t('bookingForm.chooseDate')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </StickyBar>
      {isPickerOpen && (
        <Sheet title={dateLabel} onClose={() => setIsPickerOpen(false)}>
          <DeparturePicker
            listing={listing}
            onSelect={({ id }) => {
              field.onChange(id);
              setIsPickerOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
