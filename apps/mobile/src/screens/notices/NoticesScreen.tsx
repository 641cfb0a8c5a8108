import type { Notice } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  Header,
  IconButton,
  IconSquare,
  Page,
  Pill,
  RecordList,
  Row,
  Text,
  Touchable,
} from '../../components';
import { getClient } from '../../data/client';
import { useLiveList } from '../../data/useLiveQuery';
import { useTask } from '../../data/useTask';
import { formatInstant } from '../../i18n/format';
import { openLink } from '../../navigation/openLink';
import { useUser } from '../../stores/session';
import { getNoticeStyle } from './getNoticeStyle';
import { markNoticesRead } from './useUnreadNotices';

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { icon, tone } = getNoticeStyle(notice.key);
  function openSubject(): void {
    markNoticesRead([notice]);
    openLink(notice.link);
  }
  return (
    <Touchable onPress={openSubject}>
      <Card isCompact>
        <Row gap="md" align="flex-start">
          <IconSquare name={icon} tone={notice.isRead ? 'grey' : tone} />
          <Column grow gap="xxs">
            <Row>
              <Text variant="strong" grow>
                {t(`notices.${notice.key}.title`)}
              </Text>
              {!notice.isRead && <Pill label={t('noticeList.unread')} />}
            </Row>
            <Text>{t(`notices.${notice.key}.body`, { replace: notice.values })}</Text>
            <Text variant="caption">{formatInstant(notice.createdAt)}</Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

export function NoticesScreen(): ReactNode {
  const userId = useUser().id;
  const notices = useLiveList<Notice>(['notices'], (client, ...page) =>
    client.notices.watchNotices({ userId }, ...page),
  );
  const markAllTask = useTask(async () => (await getClient()).notices.markAllRead(userId));
  const hasUnread = notices.data?.some(({ isRead }) => !isRead);
  return (
    <Page>
      <Header
        title={t('noticeList.title')}
        actions={
          hasUnread && (
            <IconButton
              icon="checkmark-done"
              label={t('noticeList.markAllRead')}
              onPress={markAllTask.run}
            />
          )
        }
      />
      <RecordList
        resource={notices}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        empty={{
          icon: 'notifications',
          title: t('noticeList.emptyTitle'),
          message: t('noticeList.emptyMessage'),
        }}
      />
    </Page>
  );
}
