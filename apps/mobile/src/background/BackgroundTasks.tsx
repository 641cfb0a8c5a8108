import { useEffect, useEffectEvent, type ReactNode } from 'react';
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
  const user = useUser();
  const language = useLanguage();
  const saveLanguage = useEffectEvent(async () => {
    if (language !== user.language)
      await (await getClient()).accounts.updateProfile(user.id, { language });
  });
  useEffect(() => void saveLanguage().catch(showErrorToast), [language]);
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
