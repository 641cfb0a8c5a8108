import type { Message, Thread } from '@goreto/core';
import {
  addDoc,
  collection,
  limit,
  orderBy,
  serverTimestamp,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { BookingParty } from './bookings';
import { fetchRecords } from './firestore/fetch';
import { buildQuery } from './firestore/references';
import type { Observer, Unsubscribe } from './firestore/types';
import { createRecordWatcher, watchDocuments, watchRecords } from './firestore/watch';
import { throwActionError } from './toActionError';

export type OutgoingMessage = Pick<Message, 'threadId' | 'senderId' | 'clientId' | 'body'>;

export function createChatApi(db: Firestore) {
  return {
    watchThread: createRecordWatcher(db, 'threads'),

    watchThreads: (
      party: BookingParty,
      userId: string,
      maxCount: number,
      observer: Observer<Thread[]>,
    ): Unsubscribe =>
      watchRecords(
        buildQuery(
          db,
          'threads',
          where(party, '==', userId),
          where('lastMessageAt', '>', 0),
          orderBy('lastMessageAt', 'desc'),
          limit(maxCount),
        ),
        observer,
      ),

    /** Newest first. A message appears only once the server has it. */
    watchMessages: (
      threadId: string,
      maxCount: number,
      observer: Observer<Message[]>,
    ): Unsubscribe =>
      watchDocuments(
        buildQuery(
          db,
          'messages',
          where('threadId', '==', threadId),
          orderBy('sentAt', 'desc'),
          limit(maxCount),
        ),
        (documents) =>
          documents
            .filter(({ metadata }) => !metadata.hasPendingWrites)
            .map((document) => ({
              ...document.data(),
              id: document.id,
              sentAt: document.data().sentAt.toMillis(),
            })),
        observer,
      ),

    async isMessageStored({ threadId, clientId }: OutgoingMessage): Promise<boolean> {
      const copies = await fetchRecords(
        buildQuery(
          db,
          'messages',
          where('threadId', '==', threadId),
          where('clientId', '==', clientId),
          limit(1),
        ),
      );
      return copies.length > 0;
    },

    /** Stays pending while offline. Rejects with `forbidden` when the rules refuse the message. */
    async sendMessage({ threadId, senderId, clientId, body }: OutgoingMessage): Promise<void> {
      await addDoc(collection(db, 'messages'), {
        threadId,
        senderId,
        clientId,
        body,
        sentAt: serverTimestamp(),
        readAt: null,
      }).catch(throwActionError);
    },
  };
}
