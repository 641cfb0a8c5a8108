import { useEffect, useRef, type ReactNode } from 'react';
import { getClient } from '../data/client';
import { useConnectivity } from '../data/connectivity';
import { useLanguage } from '../i18n/language';
import { resumePaymentChecks } from '../screens/bookings/payBooking';
import { flushOutbox } from '../stores/outbox';
import { useUser } from '../stores/session';
import { showErrorToast } from '../stores/toast';
import { tripPlanStore } from '../stores/tripPlans';
import { wishlistStore } from '../stores/wishlist';
import { BadgeCounters } from './BadgeCounters';
import { usePreloadedCore } from './usePreloadedCore';
import { usePushMessages } from './usePushMessages';
import { useTripPackSync } from './useTripPackSync';

/** The server writes pushes and plans in the language on the user's record. */
function useLanguageSync(): void {
  // The saved user can hold a write that a restart lost, so the server's record is compared too.
  const { id: userId, language: storedLanguage } = useUser();
  const language = useLanguage();
  // Each choice is written once, so two phones in different languages do not loop.
  const writtenLanguage = useRef<string>(null);
  useEffect(() => {
    if (language === storedLanguage || language === writtenLanguage.current) return;
    writtenLanguage.current = language;
    getClient()
      .then((client) => client.accounts.updateProfile(userId, { language }))
      .catch(showErrorToast);
  }, [userId, language, storedLanguage]);
}

/** Work that runs while a user is signed in, whatever screen is open. */
export function BackgroundTasks(): ReactNode {
  const userId = useUser().id;
  const reconnectCount = useConnectivity((state) => state.reconnectCount);
  usePushMessages();
  useTripPackSync();
  useLanguageSync();
  usePreloadedCore();
  useEffect(() => wishlistStore.startSync(userId), [userId]);
  useEffect(() => tripPlanStore.startSync(userId), [userId]);
  useEffect(() => void flushOutbox(), [reconnectCount]);
  useEffect(() => resumePaymentChecks(), [reconnectCount]);
  return <BadgeCounters />;
}
