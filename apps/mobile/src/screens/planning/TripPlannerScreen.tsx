import { addCalendarDays, getInputSchema, INTERESTS, type TripPlanContent } from '@goreto/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button, Card, Header, Page, StickyBar } from '../../components';
import {
  ChoiceField,
  DateTimeField,
  Field,
  FormBody,
  PickerRow,
  TextField,
  useActionForm,
} from '../../components/forms';
import { callAction } from '../../data/client';
import { useToday } from '../../data/useNow';
import type { PageProps } from '../../navigation/routes';
import { getServices } from '../../services';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { MAX_SAVED_PLANS, tripPlanStore } from '../../stores/tripPlans';
import { PlaceSheet } from '../places/PlaceSheet';
import { PlanView } from './PlanView';

export function TripPlannerScreen({ navigation }: PageProps<'TripPlanner'>): ReactNode {
  const userId = useUser().id;
  const today = useToday();
  const [plan, setPlan] = useState<TripPlanContent | null>(null);
  const [isPlaceOpen, setIsPlaceOpen] = useState(false);
  const form = useActionForm({
    schema: getInputSchema('planning.planTrip'),
    defaultValues: {
      startDate: addCalendarDays(today, 10),
      endDate: addCalendarDays(today, 19),
      interests: [],
      budget: '',
    },
    onSubmit: async (values) => setPlan(await callAction('planning.planTrip', values)),
  });
  const { control } = form;
  const { field: region, fieldState } = useController({ control, name: 'region' });

  function savePlan(content: TripPlanContent): void {
    if (tripPlanStore.getItems().length >= MAX_SAVED_PLANS)
      return showToast(t('planner.full', { limit: MAX_SAVED_PLANS }), 'error');
    const planId = `${userId}_${randomUUID()}`;
    tripPlanStore.setItem(planId, {
      ...content,
      id: planId,
      userId,
      createdAt: getServices().clock.now(),
    });
    navigation.replace('TripPlan', { planId });
  }

  return (
    <Page>
      <Header title={t('planner.title')} />
      {plan ? (
        <>
          <PlanView plan={plan} onChange={setPlan} />
          <StickyBar>
            <Button
              variant="neutral"
              label={t('planner.changeAnswers')}
              onPress={() => setPlan(null)}
            />
            <Button grow label={t('planner.save')} onPress={() => savePlan(plan)} />
          </StickyBar>
        </>
      ) : (
        <FormBody form={form} submitLabel={t('planner.submit')}>
          <Card gap="lg">
            <Field error={fieldState.error}>
              <PickerRow
                label={t('planner.where')}
                value={region.value ? t(`region.${region.value}`) : t('common.choose')}
                isInvalid={fieldState.invalid}
                onPress={() => setIsPlaceOpen(true)}
              />
            </Field>
            <DateTimeField
              control={control}
              name="startDate"
              mode="date"
              label={t('common.firstDay')}
            />
            <DateTimeField
              control={control}
              name="endDate"
              mode="date"
              label={t('common.lastDay')}
            />
            <ChoiceField
              control={control}
              name="interests"
              label={t('planner.interestsLabel')}
              options={INTERESTS}
              getLabel={(interest) => t(`planner.interests.${interest}`)}
            />
            <TextField
              control={control}
              name="budget"
              label={t('planner.budget')}
              icon="wallet-outline"
              inputMode="decimal"
            />
          </Card>
        </FormBody>
      )}
      {isPlaceOpen && (
        <PlaceSheet
          title={t('planner.where')}
          onClose={() => setIsPlaceOpen(false)}
          onSelectRegion={(regionId) => {
            region.onChange(regionId);
            setIsPlaceOpen(false);
          }}
        />
      )}
    </Page>
  );
}
