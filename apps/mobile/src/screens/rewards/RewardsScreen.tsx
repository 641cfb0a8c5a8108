import type { PointsEntry } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Banner,
  Card,
  FactRow,
  Header,
  HeroCard,
  Page,
  RecordList,
  SectionHeading,
  Text,
} from '../../components';
import { useLiveList } from '../../data/useLiveQuery';
import { formatInstant } from '../../i18n/format';
import { useUser } from '../../stores/session';
import { useClearNotices } from '../notices/useUnreadNotices';
import { ReferralCard } from './ReferralCard';
import { RewardOffersCard } from './RewardOffersCard';
import { useVouchers } from './useVouchers';

export function RewardsScreen(): ReactNode {
  const { id: userId, pointsBalance, referralCode } = useUser();
  const vouchers = useVouchers();
  const entries = useLiveList<PointsEntry>(['pointsEntries'], (client, ...page) =>
    client.rewards.watchPointsEntries({ userId }, ...page),
  );
  useClearNotices('rewards');
  return (
    <Page>
      <Header title={t('navigation.drawer.Rewards.title')} />
      <RecordList
        resource={entries}
        empty={{
          icon: 'sparkles',
          tone: 'purple',
          title: t('rewards.emptyTitle'),
          message: t('rewards.howToEarn'),
        }}
        renderItem={({ reason, delta, createdAt }) => (
          <Card isCompact gap="xxs">
            <FactRow
              isTotal
              label={t(`rewards.reason.${reason}`)}
              value={delta > 0 ? `+${delta}` : String(delta)}
              color={delta > 0 ? 'primary' : 'heading'}
            />
            <Text variant="caption">{formatInstant(createdAt)}</Text>
          </Card>
        )}
        header={
          <>
            <HeroCard>
              <Text variant="display" color="inverse" role="heading">
                {t('rewards.points', { count: pointsBalance })}
              </Text>
              <Text color="onForest">{t('rewards.howToEarn')}</Text>
            </HeroCard>
            {vouchers.map(({ id, discountPaisa }) => (
              <Banner
                key={id}
                tone="purple"
                icon="ticket"
                title={t('rewards.voucher', { discountPaisa })}
                message={t('rewards.voucherHint')}
              />
            ))}
            <RewardOffersCard />
            <ReferralCard code={referralCode} />
            <SectionHeading title={t('rewards.ledger')} />
          </>
        }
      />
    </Page>
  );
}
