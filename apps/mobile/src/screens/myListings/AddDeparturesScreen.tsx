import { addCalendarDays, departureSeriesSchema, MAX_CAPACITY, WEEKDAY_NAMES } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Header, Page } from '../../components';
import {
  ChoiceField,
  DateTimeField,
  FormBody,
  StepperField,
  useActionForm,
} from '../../components/forms';
import { callAction } from '../../data/client';
import { useToday } from '../../data/useNow';
import { useLanguage } from '../../i18n/language';
import type { PageProps } from '../../navigation/routes';
import { showToast } from '../../stores/toast';
import { useListing } from '../listings/useListing';
import { OwnListingSummary } from './OwnListingSummary';

export function AddDeparturesScreen({ route, navigation }: PageProps<'AddDepartures'>): ReactNode {
  const weekdayNames = WEEKDAY_NAMES[useLanguage()];
  const today = useToday();
  const { listingId } = route.params;
  const listing = useListing(listingId).data;
  const form = useActionForm({
    schema: departureSeriesSchema,
    defaultValues: {
      repeat: 'once',
      fromDate: addCalendarDays(today, 1),
      toDate: addCalendarDays(today, 90),
      weekdays: [],
      capacity: 10,
    },
    async onSubmit(values) {
      const { addedCount } = await callAction('catalogue.addDepartures', {
        ...values,
        listingId,
      });
      showToast(t('myDepartures.added', { count: addedCount }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const repeat = useWatch({ control, name: 'repeat' });
  return (
    <Page>
      <Header title={t('myDepartures.add')} />
      <FormBody form={form} submitLabel={t('myDepartures.save')}>
        <Card gap="lg">
          <ChoiceField
            control={control}
            name="repeat"
            label={t('myDepartures.repeatLabel')}
            options={departureSeriesSchema.shape.repeat.options}
            getLabel={(option) => t(`myDepartures.repeat.${option}`)}
          />
          <DateTimeField
            control={control}
            name="fromDate"
            mode="date"
            label={t(repeat === 'once' ? 'myDepartures.date' : 'common.firstDay')}
          />
          {repeat !== 'once' && (
            <DateTimeField
              control={control}
              name="toDate"
              mode="date"
              label={t('common.lastDay')}
            />
          )}
          {repeat === 'weekdays' && (
            <ChoiceField
              control={control}
              name="weekdays"
              label={t('myDepartures.weekdays')}
              options={[...weekdayNames.keys()]}
              getLabel={(weekday) => weekdayNames[weekday] ?? ''}
            />
          )}
          <StepperField
            control={control}
            name="capacity"
            label={t('myDepartures.capacity')}
            hint={t('myDepartures.capacityHint')}
            min={1}
            max={MAX_CAPACITY}
          />
        </Card>
        {/* Last, so that its late arrival does not move the fields under a finger. */}
        {listing && (
          <Card isCompact>
            <OwnListingSummary listing={listing} />
          </Card>
        )}
      </FormBody>
    </Page>
  );
}
