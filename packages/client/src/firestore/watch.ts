import { ActionError } from '@goreto/core/startup';
import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { toActionError } from '../toActionError';
import type { Observer, Unsubscribe } from './types';

/** A cached snapshot also precedes the server's while online, so it must persist to mean offline. */
const OFFLINE_DELAY_MS = 1500;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function watchSnapshots<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  subscribe: (onNext: (snapshot: Snapshot) => void, onError: (error: Error) => void) => Unsubscribe,
  readData: (snapshot: Snapshot) => Data,
  observer: Observer<Data>,
): Unsubscribe {
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;
  const reportOffline = (): void => observer.onError(new ActionError('unreachable'));
  const unsubscribe = subscribe(
    (snapshot) => {
      clearTimeout(offlineTimer);
      if (snapshot.metadata.fromCache) offlineTimer = setTimeout(reportOffline, OFFLINE_DELAY_MS);
      else observer.onData(readData(snapshot));
    },
    (error) => {
      clearTimeout(offlineTimer);
      observer.onError(toActionError(error));
    },
  );
  return () => {
    clearTimeout(offlineTimer);
    unsubscribe();
  };
}

export function watchRecords<Data>(query: Query<Data>, observer: Observer<Data[]>): Unsubscribe {
  return watchSnapshots<QuerySnapshot<Data>, Data[]>(
    (onNext, onError) => onSnapshot(query, LISTEN_OPTIONS, onNext, onError),
    (snapshot) => snapshot.docs.map((document) => document.data()),
    observer,
  );
}

/** Reports null for a document that is missing or that the rules hide; they do not say which. */
export function watchRecord<Data>(
  reference: DocumentReference<Data>,
  observer: Observer<Data | null>,
): Unsubscribe {
  return watchSnapshots<DocumentSnapshot<Data>, Data | null>(
    (onNext, onError) => onSnapshot(reference, LISTEN_OPTIONS, onNext, onError),
    (snapshot) => snapshot.data() ?? null,
    {
      onData: (data) => observer.onData(data),
      onError: (error) =>
        error.code === 'forbidden' ? observer.onData(null) : observer.onError(error),
    },
  );
}
