import { STATEMENT_LINES, type LedgerEntry, type Payout } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  FactRow,
  Header,
  HeroCard,
  Page,
  Pill,
  RecordList,
  ResourceFallback,
  SectionHeading,
  SplitRow,
  StaleBanner,
  Text,
  Touchable,
} from '../../components';
import { useLiveList } from '../../data/useLiveQuery';
import { useNow } from '../../data/useNow';
import { formatDay, formatInstant, formatMoney, joinFacts } from '../../i18n/format';
import { useUser } from '../../stores/session';
import { useOperator } from '../verification/useOperator';
import { useStatement } from './useStatement';

interface StatementCardsProps {
  operatorId: string;
  /** The enclosing list already says that the page is a saved copy. */
  hasListBanner: boolean;
}

function StatementCards({ operatorId, hasListBanner }: StatementCardsProps): ReactNode {
  const operator = useOperator(operatorId).data;
  const resource = useStatement();
  const statement = resource.data;
  if (!statement) return <ResourceFallback resource={resource} placeholderRowCount={2} />;
  return (
    <>
      {!hasListBanner && <StaleBanner resource={resource} />}
      <HeroCard>
        <Text color="onForest">{t('operator.owedToYou')}</Text>
        <Text variant="display" color="inverse">
          {formatMoney(statement.owedPaisa)}
        </Text>
        {operator && (
          <Text variant="caption" color="onForest">
            {t('operator.paidInto', { payoutAccount: operator.payoutAccount })}
          </Text>
        )}
      </HeroCard>
      <Card title={t('operator.statement')} icon="wallet" gap="sm">
        {STATEMENT_LINES.map((line) => (
          <FactRow
            key={line}
            label={t(`statement.${line}`)}
            value={formatMoney(statement[line])}
            isTotal={line === 'owedPaisa'}
          />
        ))}
        <Text variant="caption">{t('operator.statementNote')}</Text>
      </Card>
    </>
  );
}

function PayoutsCard({ operatorId }: { operatorId: string }): ReactNode {
  const payouts = useLiveList<Payout>(['payouts'], (client, ...page) =>
    client.operators.watchPayouts({ operatorId }, ...page),
  );
  if (!payouts.data?.length) return null;
  return (
    <Card title={t('operator.payouts')} icon="cash" gap="sm">
      {payouts.data.map(({ id, createdAt, transferReference, amountPaisa }) => (
        <FactRow
          key={id}
          label={joinFacts(formatInstant(createdAt), transferReference)}
          value={formatMoney(amountPaisa)}
        />
      ))}
      {payouts.hasMore && (
        <Button
          isCompact
          variant="text"
          label={t('common.showMore')}
          onPress={() => payouts.loadMore?.()}
        />
      )}
    </Card>
  );
}

function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const navigation = useNavigation();
  const isHeld = useNow() < (entry.releaseAt ?? Infinity);
  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: entry.id })}>
      <Card isCompact>
        <SplitRow
          accessory={
            <Column align="flex-end" gap="xxs">
              <Text variant="heading">{formatMoney(entry.earnedPaisa)}</Text>
              {isHeld && <Pill tone="orange" label={t('statement.heldPaisa')} />}
            </Column>
          }
        >
          <Text variant="strong">{entry.title}</Text>
          <Text variant="caption">
            {joinFacts(formatDay(entry.startDate), t(`bookingStatus.${entry.status}`))}
          </Text>
        </SplitRow>
      </Card>
    </Touchable>
  );
}

export function EarningsScreen(): ReactNode {
  const operatorId = useUser().id;
  const entries = useLiveList<LedgerEntry>(['ledger'], (client, ...page) =>
    client.operators.watchLedger({ operatorId }, ...page),
  );
  return (
    <Page>
      <Header title={t('navigation.drawer.Earnings.title')} />
      <RecordList
        resource={entries}
        renderItem={(entry) => <LedgerRow entry={entry} />}
        empty={{
          icon: 'wallet',
          title: t('operator.noEarningsTitle'),
          message: t('operator.noEarningsMessage'),
        }}
        header={
          <>
            <StatementCards
              operatorId={operatorId}
              hasListBanner={Boolean(entries.error && entries.data?.length)}
            />
            <PayoutsCard operatorId={operatorId} />
            <SectionHeading title={t('operator.byBooking')} />
          </>
        }
      />
    </Page>
  );
}
