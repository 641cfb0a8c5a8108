import type { PriceAlert } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Header, Page, Pill, RecordList, Row } from '../../components';
import { callAction } from '../../data/client';
import { useLiveList } from '../../data/useLiveQuery';
import { useTask } from '../../data/useTask';
import { useUser } from '../../stores/session';
import { TripSummary } from '../listings/TripSummary';
import { getExploreAction } from '../search/getExploreAction';
import { SavedRow } from './SavedRow';

function PriceAlertRow({ alert }: { alert: PriceAlert }): ReactNode {
  const { listingId, title, photoId, targetPaisa, active } = alert;
  const removeTask = useTask(() => callAction('catalogue.removePriceAlert', { listingId }));
  return (
    <SavedRow
      listingId={listingId}
      title={title}
      isRemoving={removeTask.isRunning}
      onRemove={removeTask.run}
    >
      <TripSummary
        photoId={photoId}
        photoSize={76}
        title={title}
        lines={[t('alerts.target', { targetPaisa })]}
      >
        <Row>
          <Pill
            tone={active ? 'green' : 'grey'}
            label={t(active ? 'alerts.active' : 'alerts.inactive')}
          />
        </Row>
      </TripSummary>
    </SavedRow>
  );
}

export function PriceAlertsScreen(): ReactNode {
  const userId = useUser().id;
  const alerts = useLiveList<PriceAlert>(['priceAlerts'], (client, ...page) =>
    client.saved.watchPriceAlerts({ userId }, ...page),
  );
  return (
    <Page>
      <Header title={t('navigation.drawer.PriceAlerts.title')} />
      <RecordList
        resource={alerts}
        empty={{
          icon: 'pricetag',
          tone: 'orange',
          title: t('alerts.emptyTitle'),
          message: t('alerts.emptyMessage'),
          action: getExploreAction(),
        }}
        renderItem={(alert) => <PriceAlertRow key={alert.id} alert={alert} />}
      />
    </Page>
  );
}
