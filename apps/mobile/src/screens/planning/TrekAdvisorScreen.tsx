import {
  FITNESS_LEVELS,
  formatShortMonthName,
  getInputSchema,
  ILLNESS_HISTORIES,
  MAX_TRIP_DAYS,
  MONTHS,
  type ActionOutput,
} from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button, Card, Header, Page, StickyBar } from '../../components';
import { ChoiceField, FormBody, StepperField, useActionForm } from '../../components/forms';
import { callAction } from '../../data/client';
import { useToday } from '../../data/useNow';
import { formatAltitude } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { AdviceView } from './AdviceView';

const ALTITUDE_OPTIONS_M = [3500, 4500, 5000, 6000];

export function TrekAdvisorScreen(): ReactNode {
  const language = useLanguage();
  const [advice, setAdvice] = useState<ActionOutput<'planning.adviseTrek'> | null>(null);
  const form = useActionForm({
    schema: getInputSchema('planning.adviseTrek'),
    defaultValues: {
      fitness: 'medium',
      days: 10,
      month: Number(useToday().slice(5, 7)),
      maxAltitudeM: 4500,
      illness: 'none',
    },
    onSubmit: async (values) => setAdvice(await callAction('planning.adviseTrek', values)),
  });
  const { control } = form;
  return (
    <Page>
      <Header title={t('advisor.title')} />
      {advice ? (
        <>
          <AdviceView advice={advice} />
          <StickyBar>
            <Button
              grow
              variant="outline"
              label={t('planner.changeAnswers')}
              onPress={() => setAdvice(null)}
            />
          </StickyBar>
        </>
      ) : (
        <FormBody form={form} submitLabel={t('advisor.submit')}>
          <Card gap="lg">
            <ChoiceField
              control={control}
              name="fitness"
              label={t('advisor.fitnessLabel')}
              options={FITNESS_LEVELS}
              getLabel={(level) => t(`advisor.fitness.${level}`)}
            />
            <StepperField
              control={control}
              name="days"
              label={t('advisor.days')}
              min={1}
              max={MAX_TRIP_DAYS}
            />
            <ChoiceField
              control={control}
              name="month"
              label={t('advisor.month')}
              options={MONTHS}
              getLabel={(month) => formatShortMonthName(month, language)}
            />
            <ChoiceField
              control={control}
              name="maxAltitudeM"
              label={t('advisor.altitude')}
              options={ALTITUDE_OPTIONS_M}
              getLabel={formatAltitude}
            />
            <ChoiceField
              control={control}
              name="illness"
              label={t('advisor.illnessLabel')}
              hint={t('advisor.illnessHint')}
              options={ILLNESS_HISTORIES}
              getLabel={(history) => t(`advisor.illness.${history}`)}
            />
          </Card>
        </FormBody>
      )}
    </Page>
  );
}
