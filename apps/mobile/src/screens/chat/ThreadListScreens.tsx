import type { BookingParty } from '@goreto/client';
import { getOtherPartyId, getPartyName, toNepalDate, toNepalTime, type Thread } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  Pill,
  RecordList,
  Row,
  SplitRow,
  Text,
  Thumbnail,
  Touchable,
} from '../../components';
import { useToday } from '../../data/useNow';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { TabPage } from '../../navigation/TabPage';
import { useUser } from '../../stores/session';
import { getExploreAction } from '../search/getExploreAction';
import { useThreads } from './useThreads';

function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const navigation = useNavigation();
  const userId = useUser().id;
  const sentAt = thread.lastMessageAt ?? 0;
  const isToday = toNepalDate(sentAt) === useToday();
  const unreadCount = thread.unreadCounts[userId] ?? 0;
  return (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <Card isCompact>
        <Row gap="md">
          <Thumbnail photoId={thread.photoId} size={56} />
          <Column grow>
            <Row wrap justify="space-between" gap="xs">
              <Text variant="heading">{getPartyName(thread, getOtherPartyId(thread, userId))}</Text>
              <Text variant="caption">
                {isToday ? formatTimeOfDay(toNepalTime(sentAt)) : formatDay(toNepalDate(sentAt))}
              </Text>
            </Row>
            <Text variant="caption" numberOfLines={1}>
              {thread.title}
            </Text>
            <SplitRow
              accessory={unreadCount > 0 && <Pill label={t('chat.unread', { unreadCount })} />}
            >
              <Text variant={unreadCount > 0 ? 'strong' : 'body'} numberOfLines={1}>
                {thread.lastMessagePreview}
              </Text>
            </SplitRow>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

function ThreadList({ title, party }: { title: string; party: BookingParty }): ReactNode {
  return (
    <TabPage title={title}>
      <RecordList
        resource={useThreads(party)}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={{
          icon: 'chatbubbles',
          title: t('chat.emptyTitle'),
          message: t(`chat.emptyMessage.${party}`),
          action: party === 'travellerId' ? getExploreAction() : undefined,
        }}
      />
    </TabPage>
  );
}

export function MessagesScreen(): ReactNode {
  return <ThreadList title={t('navigation.tabs.Messages')} party="travellerId" />;
}

export function InboxScreen(): ReactNode {
  return <ThreadList title={t('navigation.tabs.Inbox')} party="operatorId" />;
}
