import { formatNumber, formatRupeesForInput, type Reward } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Field } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';
import { SectionHeader } from '../../components/layout/PageHeader';
import { createColumn, createMoneyColumn } from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { useLiveList } from '../../data/useLiveQuery';
import { useNewId } from './useNewId';

function RewardFields(): ReactNode {
  return (
    <>
      <Field name="title" label={t('fields.name')} />
      <Field name="costPoints" label={t('rewards.cost')} inputMode="numeric" />
      <Field name="discount" label={t('rewards.discountInput')} />
    </>
  );
}

function renderActions({ id: rewardId, title, costPoints, discountPaisa }: Reward): ReactNode {
  const discount = formatRupeesForInput(discountPaisa);
  return (
    <div className="flex justify-end gap-2">
      <FormButton
        wording="editReward"
        action="staff.saveReward"
        input={{ rewardId, title, costPoints: String(costPoints), discount }}
      >
        <RewardFields />
      </FormButton>
      <FormButton
        variant="danger"
        wording="deleteReward"
        values={{ title }}
        action="staff.deleteReward"
        input={{ rewardId }}
      />
    </div>
  );
}

export function RewardsScreen(): ReactNode {
  const [rewardId, renewId] = useNewId();
  const rewards = useLiveList<Reward>('rewards', (client, maxCount, observer) =>
    client.rewards.watchRewards({}, maxCount, observer),
  );
  return (
    <>
      <SectionHeader name="rewards">
        <FormButton
          variant="primary"
          icon="add"
          wording="addReward"
          action="staff.saveReward"
          input={{ rewardId, title: '', costPoints: '', discount: '' }}
          onDone={renewId}
        >
          <RewardFields />
        </FormButton>
      </SectionHeader>
      <RecordTable<Reward>
        label={t('rewards.title')}
        resource={rewards}
        empty={{ icon: 'rewards', title: t('rewards.emptyTitle'), message: t('rewards.empty') }}
        columns={[
          createColumn(t('rewards.reward'), ({ title }) => title),
          {
            heading: t('rewards.cost'),
            isRightAligned: true,
            renderCell: ({ costPoints }) => formatNumber(costPoints),
          },
          createMoneyColumn(t('rewards.discount'), ({ discountPaisa }) => discountPaisa),
          { heading: t('fields.actions'), isRightAligned: true, renderCell: renderActions },
        ]}
      />
    </>
  );
}
