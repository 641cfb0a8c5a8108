import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { fillField, launchApp, openPage, press, scenario, wallet } from '../../../test/launchApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

async function openBookingForm() {
  const departure = await scenario.createDeparture();
  await launchApp(await scenario.createAccount());
  openPage('ListingDetail', { listingId: departure.listingId });
  await press(/10 seats left/);
}

test('a deposit is paid through the system browser', async () => {
  openAuthSessionAsync.mockImplementation(async (payUrl) => {
    const payment = await scenario.getRecord('payments', payUrl.split('/').at(-1));
    await wallet.submitPayment(payment.providerRef, 'complete');
  });
  await openBookingForm();
  await press('Pay NPR 10,000 now');
  expect(await screen.findByText('Deposit paid')).toBeOnTheScreen();
});

test('zero travellers is refused beside the field', async () => {
  await openBookingForm();
  await fillField('Travellers', '0');
  await press('Continue to payment');
  expect(await screen.findByText('A booking is for 1 to 20 people.')).toBeOnTheScreen();
});

test('an operator confirms a booking', async () => {
  const booking = await scenario.createBooking({ status: 'deposit_paid' });
  await launchApp(booking.operatorId);
  openPage('BookingDetail', { bookingId: booking.id });
  await press('Confirm booking');
  expect(await screen.findByText('Confirmed by the operator')).toBeOnTheScreen();
});
