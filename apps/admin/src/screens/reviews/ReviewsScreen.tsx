import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Tabs } from '../../components/base/Tabs';
import { SectionHeader } from '../../components/layout/PageHeader';
import { useQueueCounts } from '../../data/queues';
import { useSelectedTab } from '../../navigation/urlState';
import { ReportQueue } from './ReportQueue';
import { ReviewList } from './ReviewList';

const TABS = ['reports', 'visible', 'hidden'] as const;

export function ReviewsScreen(): ReactNode {
  const tab = useSelectedTab(TABS);
  const counts = useQueueCounts();
  return (
    <>
      <SectionHeader name="reviews" />
      <Tabs
        label={t('common.filter')}
        tabs={TABS}
        selectedTab={tab}
        counts={counts}
        getLabel={(name) => t(`reviews.tabs.${name}`)}
      />
      {tab === 'reports' ? <ReportQueue /> : <ReviewList key={tab} tab={tab} />}
    </>
  );
}
