import {
  formatRupeesForInput,
  listNeededPermits,
  NATIONALITIES,
  sumBy,
  type PlanItem,
} from '@goreto/core';
import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Text } from '../../components';
import { ChoiceField } from '../../components/forms';
import { useServerQuery } from '../../data/useServerQuery';
import type { BudgetFormValues } from './budgetSchema';

/** Lists the permits that the trip needs, and fills in their sum until the user types another. */
export function PermitSuggestion({
  form,
  items,
}: {
  form: UseFormReturn<BudgetFormValues>;
  items: PlanItem[];
}): ReactNode {
  const { control, setValue, getFieldState } = form;
  const nationality = useWatch({ control, name: 'nationality' });
  const { data: permitFees = [] } = useServerQuery(['permitFees'], (client) =>
    client.plans.fetchPermitFees(),
  );
  const permits = listNeededPermits(items, permitFees);
  const hasPermits = permits.length > 0;
  const suggestedPaisa = sumBy(permits, ({ feesPaisa }) => feesPaisa[nationality]);
  useEffect(() => {
    if (hasPermits && !getFieldState('extras.permits.amount').isDirty)
      setValue('extras.permits.amount', formatRupeesForInput(suggestedPaisa));
  }, [hasPermits, suggestedPaisa, getFieldState, setValue]);

  if (!hasPermits) return null;
  return (
    <>
      <ChoiceField
        control={control}
        name="nationality"
        label={t('guests.nationality')}
        options={NATIONALITIES}
        getLabel={(option) => t(`budget.nationalities.${option}`)}
      />
      {permits.map(({ id, name, feesPaisa, checkedOn }) => (
        <Text key={id} variant="caption">
          {t('budget.permitLine', { name, checkedOn, feePaisa: feesPaisa[nationality] })}
        </Text>
      ))}
    </>
  );
}
