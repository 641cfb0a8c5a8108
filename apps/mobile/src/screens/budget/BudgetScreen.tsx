import { toPlanItem } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Header, Page } from '../../components';
import { PickerRow } from '../../components/forms';
import type { PageProps } from '../../navigation/routes';
import { tripPlanStore } from '../../stores/tripPlans';
import { useListing } from '../listings/useListing';
import { BudgetForm } from './BudgetForm';
import { BudgetSubjectSheet } from './BudgetSubjectSheet';

export function BudgetScreen({ route, navigation }: PageProps<'Budget'>): ReactNode {
  const { listingId, planId } = route.params ?? {};
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listing = useListing(listingId).data;
  const plan = tripPlanStore.useItems().find(({ id }) => id === planId);
  const subject = plan ?? listing;
  return (
    <Page>
      <Header title={t('budget.title')} />
      <BudgetForm
        key={subject?.id}
        items={plan?.items ?? (listing ? [toPlanItem(listing, 1)] : [])}
        initialDays={plan?.days.length ?? listing?.days ?? 1}
        header={
          <PickerRow
            label={t('budget.subject')}
            value={subject?.title ?? t('common.choose')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <BudgetSubjectSheet
          onClose={() => setIsSheetOpen(false)}
          onSelect={(params) => {
            navigation.replaceParams(params);
            setIsSheetOpen(false);
          }}
        />
      )}
    </Page>
  );
}
