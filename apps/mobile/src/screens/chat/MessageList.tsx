import { toNepalDate, toNepalTime } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, Column, ResourceFallback, ScrollBody, StaleBanner, Text } from '../../components';
import { formatTimeOfDay, formatWeekday, joinFacts } from '../../i18n/format';
import { removeQueuedMessage } from '../../stores/outbox';
import { spacing } from '../../theme';
import { Bubble } from './Bubble';
import { useThreadMessages, type ShownMessage } from './useThreadMessages';

function MessageRow({
  message,
  earlier,
}: {
  message: ShownMessage;
  earlier: ShownMessage | undefined;
}): ReactNode {
  const { clientId, body, isOwn, sentAt, status } = message;
  const startsDay = sentAt !== null && toNepalDate(sentAt) !== toNepalDate(earlier?.sentAt ?? 0);
  return (
    <Column gap="sm">
      {startsDay && (
        <Text variant="label" color="secondary" align="center">
          {formatWeekday(toNepalDate(sentAt))}
        </Text>
      )}
      <Bubble
        text={body}
        isOwn={isOwn}
        footnote={joinFacts(
          sentAt !== null && formatTimeOfDay(toNepalTime(sentAt)),
          isOwn && t(`chat.status.${status}`),
        )}
      />
      {status === 'refused' && (
        <Column align="flex-end">
          <Button
            isCompact
            variant="dangerOutline"
            label={t('chat.discard')}
            onPress={() => removeQueuedMessage(clientId)}
          />
        </Column>
      )}
    </Column>
  );
}

export function MessageList({ threadId }: { threadId: string }): ReactNode {
  const { resource, messages } = useThreadMessages(threadId);
  if (messages.length === 0) {
    return (
      <ScrollBody>
        {resource.data ? (
          <Text align="center">{t('chat.firstMessage')}</Text>
        ) : (
          <ResourceFallback resource={resource} />
        )}
      </ScrollBody>
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages}
      keyExtractor={({ clientId }) => clientId}
      renderItem={({ item, index }) => <MessageRow message={item} earlier={messages[index + 1]} />}
      ListHeaderComponent={<StaleBanner resource={resource} />}
      onEndReached={resource.loadMore}
      onEndReachedThreshold={0.2}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
