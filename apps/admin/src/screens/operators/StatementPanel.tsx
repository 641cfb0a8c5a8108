import { formatRupees, STATEMENT_LINES, type Operator, type Statement } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { Banner } from '../../components/feedback/Banner';
import { ResourceView } from '../../components/feedback/ResourceView';
import { Field } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';
import { TaskButton } from '../../components/forms/TaskButton';
import { Panel } from '../../components/layout/Panel';
import { useServices } from '../../services';
import { exportStatement } from './exportStatement';
import { useStatement } from './useStatement';

/** Goreto funds vouchers, so a high share can mean that an operator books its own trips with them. */
const MAX_USUAL_VOUCHER_PERCENT = 20;

function calculateVoucherPercent({
  voucherPaisa,
  heldPaisa,
  owedPaisa,
  paidOutPaisa,
}: Statement): number {
  const earnedPaisa = heldPaisa + owedPaisa + paidOutPaisa;
  return earnedPaisa > 0 ? Math.round((100 * voucherPaisa) / earnedPaisa) : 0;
}

function StatementSummary({
  operator,
  statement,
}: {
  operator: Operator;
  statement: Statement;
}): ReactNode {
  const services = useServices();
  const { owedPaisa } = statement;
  const percent = calculateVoucherPercent(statement);
  return (
    <>
      {percent > MAX_USUAL_VOUCHER_PERCENT && (
        <Banner tone="red">{t('operators.voucherWarning', { percent })}</Banner>
      )}
      <div className="grid gap-5 sm:grid-cols-2">
        <FactList>
          {STATEMENT_LINES.filter((line) => line !== 'owedPaisa').map((line) => (
            <Fact key={line} label={t(`statement.${line}`)}>
              {formatRupees(statement[line])}
            </Fact>
          ))}
        </FactList>
        <div className="flex flex-col gap-2 rounded bg-fill p-4">
          <dl>
            <dt className="font-medium text-muted">{t('statement.owedPaisa')}</dt>
            <dd className="text-2xl font-semibold tracking-tight">{formatRupees(owedPaisa)}</dd>
          </dl>
          <p className="grow text-muted">{t('operators.statementHelp', { percent })}</p>
          <div className="flex flex-wrap gap-2">
            <FormButton
              variant="primary"
              disabled={owedPaisa <= 0}
              wording="recordPayout"
              values={{ owedPaisa, account: operator.payoutAccount }}
              action="staff.recordPayout"
              input={{ operatorId: operator.id, amount: '', transferReference: '' }}
            >
              <Field name="amount" label={t('fields.amountInput')} />
              <Field name="transferReference" label={t('fields.transferReference')} />
            </FormButton>
            <TaskButton icon="download" task={() => exportStatement(services, operator)}>
              {t('operators.exportCsv')}
            </TaskButton>
          </div>
        </div>
      </div>
    </>
  );
}

export function StatementPanel({ operator }: { operator: Operator }): ReactNode {
  const resource = useStatement(operator.id);
  return (
    <Panel isCard title={t('operators.statement')}>
      <ResourceView resource={resource}>
        {(statement) => <StatementSummary operator={operator} statement={statement} />}
      </ResourceView>
    </Panel>
  );
}
