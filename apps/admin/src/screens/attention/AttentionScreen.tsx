import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Tabs } from '../../components/base/Tabs';
import { SectionHeader } from '../../components/layout/PageHeader';
import { useQueueCounts } from '../../data/queues';
import { useSelectedTab } from '../../navigation/urlState';
import { PaymentQueue } from './PaymentQueue';
import { ProblemQueue } from './ProblemQueue';
import { RefundQueue } from './RefundQueue';

const QUEUES = ['problems', 'refunds', 'payments'] as const;

export function AttentionScreen(): ReactNode {
  const queue = useSelectedTab(QUEUES);
  return (
    <>
      <SectionHeader name="attention" />
      <Tabs
        label={t('common.filter')}
        tabs={QUEUES}
        selectedTab={queue}
        counts={useQueueCounts()}
        getLabel={(name) => t(`queues.${name}.title`)}
      />
      {queue === 'problems' && <ProblemQueue />}
      {queue === 'refunds' && <RefundQueue />}
      {queue === 'payments' && <PaymentQueue />}
    </>
  );
}
