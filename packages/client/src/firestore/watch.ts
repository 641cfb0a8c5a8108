import type { CollectionName, RecordOf } from '@goreto/core';
import { ActionError } from '@goreto/core/startup';
import {
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { toActionError } from '../toActionError';
import { getReference } from './references';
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

export function watchDocuments<Stored, Data>(
  query: Query<Stored>,
  readData: (documents: QueryDocumentSnapshot<Stored>[]) => Data,
  observer: Observer<Data>,
): Unsubscribe {
  return watchSnapshots<QuerySnapshot<Stored>, Data>(
    (onNext, onError) => onSnapshot(query, LISTEN_OPTIONS, onNext, onError),
    (snapshot) => readData(snapshot.docs),
    observer,
  );
}

export function watchRecords<Data>(query: Query<Data>, observer: Observer<Data[]>): Unsubscribe {
  return watchDocuments(
    query,
    (documents) => documents.map((document) => document.data()),
    observer,
  );
}

/** Its watcher reports null for a document that is missing or that the rules hide. */
export function createRecordWatcher<Name extends CollectionName>(
  db: Firestore,
  name: Name,
): (id: string, observer: Observer<RecordOf<Name> | null>) => Unsubscribe {
  return (id, observer) =>
    watchSnapshots<DocumentSnapshot<RecordOf<Name>>, RecordOf<Name> | null>(
      (onNext, onError) => onSnapshot(getReference(db, name, id), LISTEN_OPTIONS, onNext, onError),
      (snapshot) => snapshot.data() ?? null,
      {
        onData: (data) => observer.onData(data),
        onError: (error) =>
          error.code === 'forbidden' ? observer.onData(null) : observer.onError(error),
      },
    );
}
