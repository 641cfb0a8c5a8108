import type { GoretoClient, Observer, Unsubscribe } from '@goreto/client';
import { omitKey } from '@goreto/core/startup';
import { getClient, subscribeWithClient } from '../data/client';
import { getCurrentUserId } from '../stores/session';
import { showErrorToast } from '../stores/toast';
import { createSavedStore } from './createSavedStore';

interface SyncOptions<Item> {
  key: string;
  getId(item: Item): string;
  watch(client: GoretoClient, userId: string, observer: Observer<Item[]>): Unsubscribe;
  /** Must be idempotent. A null `item` deletes. */
  write(client: GoretoClient, userId: string, id: string, item: Item | null): Promise<void>;
}

interface SyncState<Item> {
  confirmed: Record<string, Item>;
  /** Changes that the server has not acknowledged. Null is a deletion. */
  pending: Record<string, Item | null>;
}

interface SyncedStore<Item> {
  useItems(): Item[];
  getItems(): Item[];
  setItem(id: string, item: Item | null): void;
  /** Follows the server, and sends the changes left from before a restart. */
  startSync(userId: string): Unsubscribe;
}

function listItems<Item>({ confirmed, pending }: SyncState<Item>): Item[] {
  return Object.values({ ...confirmed, ...pending }).filter((item) => item !== null);
}

/** A collection that the user owns. A change shows at once, and survives a restart until it is sent. */
export function createSyncedStore<Item>({
  key,
  getId,
  watch,
  write,
}: SyncOptions<Item>): SyncedStore<Item> {
  const store = createSavedStore<SyncState<Item>>(key, { confirmed: {}, pending: {} });

  async function sendChange(userId: string, id: string, item: Item | null): Promise<void> {
    const isAccepted = await write(await getClient(), userId, id, item).then(
      () => true,
      showErrorToast,
    );
    if (getCurrentUserId() !== userId || store.getValue().pending[id] !== item) return;
    store.update(({ confirmed, pending }) => {
      const changed = item ? { ...confirmed, [id]: item } : omitKey(confirmed, id);
      return { confirmed: isAccepted ? changed : confirmed, pending: omitKey(pending, id) };
    });
  }

  return {
    useItems: () => listItems(store.useValue()),
    getItems: () => listItems(store.getValue()),

    setItem(id, item) {
      store.update((state) => ({ ...state, pending: { ...state.pending, [id]: item } }));
      void sendChange(getCurrentUserId() ?? '', id, item);
    },

    startSync(userId) {
      for (const [id, item] of Object.entries(store.getValue().pending))
        void sendChange(userId, id, item);
      const observer: Observer<Item[]> = {
        onData: (items) =>
          store.update((state) => ({
            ...state,
            confirmed: Object.fromEntries(items.map((item) => [getId(item), item])),
          })),
        // The saved items stay usable, and the listener resumes by itself.
        onError() {},
      };
      return subscribeWithClient((client) => watch(client, userId, observer));
    },
  };
}
