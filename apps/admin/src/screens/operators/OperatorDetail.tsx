import type { Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { Quote } from '../../components/base/Quote';
import { Tabs } from '../../components/base/Tabs';
import { ResourceView } from '../../components/feedback/ResourceView';
import { PageHeader } from '../../components/layout/PageHeader';
import { Panel } from '../../components/layout/Panel';
import { useRecord } from '../../data/useLiveQuery';
import { updateUrlState, useSelectedTab } from '../../navigation/urlState';
import { BusinessFacts } from '../verification/BusinessFacts';
import { Documents } from '../verification/Documents';
import { KycPill } from './KycPill';
import { LedgerTable, PayoutTable } from './LedgerTables';
import { ListingTable } from './ListingTable';
import { RevokeButton } from './RevokeButton';
import { StatementPanel } from './StatementPanel';

const TABS = ['listings', 'ledger', 'payouts', 'documents'] as const;

function OperatorRecords({ operator }: { operator: Operator }): ReactNode {
  const tab = useSelectedTab(TABS);
  return (
    <>
      <PageHeader title={operator.businessName} subtitle={<KycPill status={operator.kycStatus} />}>
        {operator.kycStatus === 'verified' && <RevokeButton operator={operator} />}
      </PageHeader>
      <div className="grid gap-3 lg:grid-cols-[2fr_3fr]">
        <Panel isCard title={t('operators.details')}>
          <BusinessFacts operator={operator} />
          {operator.rejectReason && (
            <Quote caption={t('operators.rejectReason')} text={operator.rejectReason} />
          )}
        </Panel>
        <StatementPanel operator={operator} />
      </div>
      <Tabs
        label={t('common.filter')}
        tabs={TABS}
        selectedTab={tab}
        getLabel={(name) => t(`operators.tabs.${name}`)}
      />
      {tab === 'listings' && <ListingTable operatorId={operator.id} />}
      {tab === 'ledger' && <LedgerTable operatorId={operator.id} />}
      {tab === 'payouts' && <PayoutTable operatorId={operator.id} />}
      {tab === 'documents' && <Documents fileIds={operator.docUrls} />}
    </>
  );
}

export function OperatorDetail({ id }: { id: string }): ReactNode {
  const resource = useRecord('operators', id);
  return (
    <>
      <div className="-mt-3 -mb-2 -ml-3.5">
        {/* The row that had the focus is gone. */}
        <Button
          autoFocus
          variant="plain"
          icon="back"
          onClick={() => updateUrlState({ id: null, tab: null })}
        >
          {t('operators.back')}
        </Button>
      </div>
      <ResourceView resource={resource}>
        {(operator) => <OperatorRecords operator={operator} />}
      </ResourceView>
    </>
  );
}
