import type { Reward } from '@goreto/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button, Card, IconFact, ResourceFallback, SplitRow, Text } from '../../components';
import { callAction } from '../../data/client';
import { useLiveQuery } from '../../data/useLiveQuery';
import { useTask } from '../../data/useTask';
import { joinFacts } from '../../i18n/format';
import { askConfirmation } from '../../stores/dialog';
import { useUser } from '../../stores/session';

const MAX_REWARD_COUNT = 50;

function RewardRow({
  reward: { id: rewardId, title, costPoints, discountPaisa },
}: {
  reward: Reward;
}): ReactNode {
  const missingPoints = costPoints - useUser().pointsBalance;
  // Kept until a redemption succeeds, so that retrying after a lost reply spends the points once.
  const [requestId, setRequestId] = useState(randomUUID);
  const redeemTask = useTask(async () => {
    const isConfirmed = await askConfirmation({
      title,
      message: t('rewards.confirm', { costPoints, discountPaisa }),
      confirmLabel: t('rewards.redeem'),
    });
    if (!isConfirmed) return;
    await callAction('account.redeemReward', { rewardId, requestId });
    setRequestId(randomUUID());
  });
  return (
    <SplitRow
      accessory={
        <Button
          isCompact
          label={t('rewards.redeem')}
          accessibleLabel={`${t('rewards.redeem')}: ${title}`}
          isDisabled={missingPoints > 0}
          isBusy={redeemTask.isRunning}
          onPress={redeemTask.run}
        />
      }
    >
      <IconFact
        icon="gift"
        tone="purple"
        label={title}
        value={t('rewards.amountOff', { discountPaisa })}
        note={joinFacts(
          t('rewards.points', { count: costPoints }),
          missingPoints > 0 && t('rewards.missingPoints', { missingPoints }),
        )}
      />
    </SplitRow>
  );
}

export function RewardOffersCard(): ReactNode {
  const rewards = useLiveQuery<Reward[]>(['rewards'], (client, observer) =>
    client.rewards.watchRewards({}, MAX_REWARD_COUNT, observer),
  );
  if (!rewards.data) return <ResourceFallback resource={rewards} placeholderRowCount={1} />;
  return (
    <Card title={t('rewards.available')}>
      {rewards.data.length === 0 && <Text>{t('rewards.noneAvailable')}</Text>}
      {[...rewards.data].reverse().map((reward) => (
        <RewardRow key={reward.id} reward={reward} />
      ))}
    </Card>
  );
}
