import { hasErrorCode, omitKey } from '@goreto/core';
import { create } from 'zustand';
import { callAction } from '../../data/client';
import { useConnectivity } from '../../data/connectivity';
import { createSavedStore } from '../../offline/createSavedStore';
import { getServices } from '../../services';
import { showErrorToast } from '../../stores/toast';

/** A store, because a payment starts on the booking form and ends on Booking detail. */
export const usePayingBookingId = create<string | null>(() => null);

/**
 * By booking id, the payments that were opened in the wallet and have not been looked up since.
 * Saved, because the signal can drop, or the system can end the app, while the wallet is open.
 */
const uncheckedPaymentStore = createSavedStore<Record<string, string>>('uncheckedPayments', {});

export const useUncheckedPaymentIds = uncheckedPaymentStore.useValue;

/** Looks a payment up. Returns false, and leaves it unchecked, when the server is unreachable. */
export async function checkPayment(bookingId: string, paymentId: string): Promise<boolean> {
  try {
    const { state } = await callAction('bookings.checkPayment', { paymentId });
    // The booking on screen stays unpaid until Firestore reconnects, which repeats this check.
    if (state === 'completed' && !useConnectivity.getState().isReachable) return true;
  } catch (error) {
    if (hasErrorCode(error, 'unreachable')) return false;
    showErrorToast(error);
  }
  uncheckedPaymentStore.update((paymentIds) => omitKey(paymentIds, bookingId));
  return true;
}

export function resumePaymentChecks(): void {
  for (const [bookingId, paymentId] of Object.entries(uncheckedPaymentStore.getValue())) {
    if (bookingId !== usePayingBookingId.getState()) void checkPayment(bookingId, paymentId);
  }
}

/** Sends the traveller to the wallet for whatever is due, and looks the payment up afterwards. */
export async function payBooking(bookingId: string): Promise<void> {
  usePayingBookingId.setState(bookingId);
  try {
    const { paymentId, payUrl } = await callAction('bookings.startPayment', { bookingId });
    uncheckedPaymentStore.update((paymentIds) => ({ ...paymentIds, [bookingId]: paymentId }));
    if (payUrl) await getServices().openWallet(payUrl);
    await checkPayment(bookingId, paymentId);
  } catch (error) {
    showErrorToast(error);
  } finally {
    usePayingBookingId.setState(null);
  }
}
