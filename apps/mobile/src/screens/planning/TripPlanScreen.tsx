import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, IconButton, ResourcePage, StickyBar } from '../../components';
import { createLocalResource } from '../../data/resource';
import type { PageProps } from '../../navigation/routes';
import { askConfirmation } from '../../stores/dialog';
import { tripPlanStore } from '../../stores/tripPlans';
import { PlanView } from './PlanView';

export function TripPlanScreen({ route, navigation }: PageProps<'TripPlan'>): ReactNode {
  const { planId } = route.params;
  const savedPlan = tripPlanStore.useItems().find(({ id }) => id === planId) ?? null;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('planner.deleteTitle'),
      message: t('planner.deleteMessage'),
      confirmLabel: t('planner.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    tripPlanStore.setItem(planId, null);
  }

  return (
    <ResourcePage
      title={t('planner.savedPlan')}
      actions={
        savedPlan && (
          <IconButton icon="trash-outline" label={t('planner.delete')} onPress={confirmAndDelete} />
        )
      }
      resource={createLocalResource(savedPlan)}
    >
      {(plan) => (
        <>
          <PlanView plan={plan} onChange={(changed) => tripPlanStore.setItem(planId, changed)} />
          <StickyBar>
            <Button
              grow
              variant="outline"
              icon="calculator-outline"
              label={t('budget.title')}
              onPress={() => navigation.navigate('Budget', { planId })}
            />
          </StickyBar>
        </>
      )}
    </ResourcePage>
  );
}
