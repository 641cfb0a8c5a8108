import {
  getOtherPartyId,
  getPartyName,
  MAX_MESSAGE_LENGTH,
  omitKey,
  type Thread,
} from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ResourcePage, StickyBar, Text, Toolbar, Touchable } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { createSavedStore } from '../../offline/createSavedStore';
import { enqueueMessage } from '../../stores/outbox';
import { useUser } from '../../stores/session';
import { TripSummary } from '../listings/TripSummary';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadMenu } from './ThreadMenu';
import { useThread } from './useThreads';

/** Unsent text by thread id. */
const draftStore = createSavedStore<Record<string, string>>('messageDrafts', {});

function PinnedSubject({
  thread: { bookingId, listingId, photoId, title },
}: {
  thread: Thread;
}): ReactNode {
  const navigation = useNavigation();
  const openSubject = (): void =>
    bookingId
      ? navigation.navigate('BookingDetail', { bookingId })
      : navigation.navigate('ListingDetail', { listingId });
  return (
    <Toolbar>
      <Touchable onPress={openSubject}>
        <TripSummary
          photoId={photoId}
          photoSize={44}
          title={title}
          lines={[t(bookingId ? 'chat.viewBooking' : 'chat.viewListing')]}
        />
      </Touchable>
    </Toolbar>
  );
}

function ThreadComposer({ thread }: { thread: Thread }): ReactNode {
  const senderId = useUser().id;
  const text = draftStore.useValue()[thread.id] ?? '';
  const setText = (newText: string): void =>
    draftStore.update((drafts) =>
      newText ? { ...drafts, [thread.id]: newText } : omitKey(drafts, thread.id),
    );
  if (thread.blockedBy.length > 0) {
    return (
      <StickyBar>
        <Text align="center" grow>
          {t(thread.blockedBy.includes(senderId) ? 'chat.youBlocked' : 'chat.closed')}
        </Text>
      </StickyBar>
    );
  }
  const side = senderId === thread.travellerId ? 'traveller' : 'operator';
  return (
    <Composer
      label={t('chat.field')}
      text={text}
      lengthLimit={MAX_MESSAGE_LENGTH}
      suggestions={Object.values(t(`chat.quickReplies.${side}`, { returnObjects: true }))}
      onChangeText={setText}
      onSend={(body) => {
        enqueueMessage({ threadId: thread.id, senderId, body });
        setText('');
      }}
    />
  );
}

export function ThreadScreen({ route }: PageProps<'Thread'>): ReactNode {
  const userId = useUser().id;
  const resource = useThread(route.params.threadId);
  const { data } = resource;
  return (
    <ResourcePage
      title={
        data ? getPartyName(data, getOtherPartyId(data, userId)) : t('navigation.tabs.Messages')
      }
      actions={data && <ThreadMenu thread={data} />}
      resource={resource}
    >
      {(thread) => (
        <>
          <PinnedSubject thread={thread} />
          <MessageList threadId={thread.id} />
          <ThreadComposer thread={thread} />
        </>
      )}
    </ResourcePage>
  );
}
