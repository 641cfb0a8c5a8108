import { t } from 'i18next';
import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';
import { Tabs } from '../../components/base/Tabs';
import { LoadingState } from '../../components/feedback/LoadingState';
import { ResourceView } from '../../components/feedback/ResourceView';
import { SectionHeader } from '../../components/layout/PageHeader';
import { useServerQuery } from '../../data/useServerQuery';
import { useSelectedTab } from '../../navigation/urlState';
import { WaitingWork } from './WaitingWork';

// Keeps the chart library out of the other pages' download.
const Activity = dynamic(() => import('./Activity').then((module) => module.Activity), {
  loading: () => <LoadingState />,
});

const PERIODS = ['day', 'week', 'month'] as const;

export function OverviewScreen(): ReactNode {
  const period = useSelectedTab(PERIODS);
  const overview = useServerQuery(['overview', period], (client) =>
    client.callAction('staff.getOverview', { period }),
  );
  return (
    <>
      <SectionHeader name="overview" />
      <WaitingWork />
      <div className="flex flex-wrap items-center justify-between gap-2 pt-1">
        <h2 className="text-base font-semibold">{t('overview.activity')}</h2>
        <Tabs
          label={t('overview.period')}
          tabs={PERIODS}
          selectedTab={period}
          getLabel={(tab) => t(`overview.periods.${tab}`)}
        />
      </div>
      <ResourceView resource={overview}>{(data) => <Activity {...data} />}</ResourceView>
    </>
  );
}
