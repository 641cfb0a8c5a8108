import {
  BUDGET_EXTRAS,
  calculateBudget,
  isIncludedInAll,
  MAX_TRAVELLERS,
  MAX_TRIP_DAYS,
  type BudgetExtra,
  type PlanItem,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Card, Column, FactRow, ScrollBody, StickyBar } from '../../components';
import { ChoiceField, createResolver, StepperField, TextField } from '../../components/forms';
import { formatMoney } from '../../i18n/format';
import { BudgetBreakdown } from './BudgetBreakdown';
import { budgetFormSchema, type BudgetFormValues } from './budgetSchema';
import { PermitSuggestion } from './PermitSuggestion';

const BLANK_EXTRAS: BudgetFormValues['extras'] = {
  permits: { amount: '', basis: 'person' },
  transport: { amount: '', basis: 'group' },
  gear: { amount: '', basis: 'person' },
  food: { amount: '', basis: 'person' },
};

interface BudgetFormProps {
  items: PlanItem[];
  initialDays: number;
  header: ReactNode;
}

export function BudgetForm({ items, initialDays, header }: BudgetFormProps): ReactNode {
  const form = useForm<BudgetFormValues>({
    mode: 'onChange',
    resolver: createResolver(budgetFormSchema),
    defaultValues: {
      travellers: 1,
      days: initialDays,
      nationality: 'nepali',
      extras: BLANK_EXTRAS,
    },
  });
  const { control } = form;
  const request = budgetFormSchema.safeParse(useWatch({ control })).data;
  const budget = request && calculateBudget({ ...request, items });

  function getHint(extra: BudgetExtra): string | undefined {
    if (extra === 'food') return budget && t('budget.foodDays', { count: budget.foodDayCount });
    return isIncludedInAll(items, extra) ? t('budget.alreadyIncluded') : undefined;
  }

  return (
    <>
      <ScrollBody>
        <Card>
          {header}
          <StepperField
            control={control}
            name="travellers"
            label={t('bookingForm.party')}
            min={1}
            max={MAX_TRAVELLERS}
          />
          <StepperField
            control={control}
            name="days"
            label={t('wizard.days')}
            min={1}
            max={MAX_TRIP_DAYS}
          />
        </Card>
        {BUDGET_EXTRAS.map((extra) => (
          <Card key={extra} gap="xs">
            <TextField
              control={control}
              name={`extras.${extra}.amount`}
              label={t(`budget.fields.${extra}`)}
              hint={getHint(extra)}
              placeholder="0"
              inputMode="decimal"
            />
            <ChoiceField
              control={control}
              name={`extras.${extra}.basis`}
              options={['person', 'group'] as const}
              getLabel={(basis) => t(`budget.basis.${basis}`)}
            />
            {extra === 'permits' && <PermitSuggestion form={form} items={items} />}
          </Card>
        ))}
        {budget && <BudgetBreakdown budget={budget} />}
      </ScrollBody>
      <StickyBar>
        <Column grow aria-live="polite">
          <FactRow
            isTotal
            color="primary"
            label={t('budget.total')}
            value={budget ? formatMoney(budget.totalPaisa) : '–'}
          />
        </Column>
      </StickyBar>
    </>
  );
}
