import { t } from 'i18next';
import { create } from 'zustand';
import { getCurrentUserId, useSession } from '../stores/session';
import { showToast } from '../stores/toast';
import { readOffline, writeOffline } from './offlineCopy';

interface SavedStore<Value> {
  useValue(): Value;
  getValue(): Value;
  update(change: (value: Value) => Value): void;
}

/** A value of the signed-in user that survives restarts, in the durable file named `key`. */
export function createSavedStore<Value>(key: string, initialValue: Value): SavedStore<Value> {
  const useRevision = create(() => 0);
  let loaded: { value: Value } | null = null;

  useSession.subscribe((session, previous) => {
    if (session.user?.id !== previous.user?.id) loaded = null;
  });

  function getValue(): Value {
    const owner = getCurrentUserId();
    if (!owner) return initialValue;
    loaded ??= readOffline<Value>({ owner, tier: 'durable', key }) ?? { value: initialValue };
    return loaded.value;
  }

  return {
    getValue,
    useValue: () => useRevision(() => getValue()),
    update(change) {
      const owner = getCurrentUserId();
      if (!owner) return;
      loaded = { value: change(getValue()) };
      const isSaved = writeOffline({ owner, tier: 'durable', key }, loaded.value);
      if (!isSaved) showToast(t('common.storageFull'), 'error');
      useRevision.setState((revision) => revision + 1);
    },
  };
}
