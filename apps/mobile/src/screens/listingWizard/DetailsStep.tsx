import {
  DIFFICULTIES,
  formatShortMonthName,
  isStay,
  LISTING_LIMITS,
  MONTHS,
  type ListingFormValues,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Card, Text } from '../../components';
import { ChoiceField, StepperField, TextField } from '../../components/forms';
import { useLanguage } from '../../i18n/language';
import { RouteEditor } from './RouteEditor';

export function DetailsStep({ control }: { control: Control<ListingFormValues> }): ReactNode {
  const language = useLanguage();
  const category = useWatch({ control, name: 'category' });
  return (
    <>
      {category === 'trek' ? (
        <>
          <Card gap="lg">
            <ChoiceField
              control={control}
              name="difficulty"
              label={t('listings.difficulty')}
              options={DIFFICULTIES}
              getLabel={(option) => t(`difficulty.${option}`)}
            />
            <TextField
              control={control}
              name="maxAltitudeM"
              label={t('wizard.maxAltitude')}
              inputMode="numeric"
            />
            <ChoiceField
              control={control}
              name="bestMonths"
              label={t('listings.bestMonths')}
              options={MONTHS}
              getLabel={(month) => formatShortMonthName(month, language)}
            />
          </Card>
          <RouteEditor control={control} />
        </>
      ) : (
        <Card>
          <StepperField
            control={control}
            name="days"
            label={t(isStay(category) ? 'wizard.nights' : 'wizard.days')}
            hint={t('wizard.lengthHint')}
            min={1}
            max={LISTING_LIMITS.days}
          />
        </Card>
      )}
      <Card title={t('wizard.location')} icon="location">
        <Text variant="caption">
          {t(category === 'trek' ? 'wizard.forecastHint' : 'wizard.locationHint')}
        </Text>
        <TextField control={control} name="placeName" label={t('wizard.placeName')} />
        <TextField
          control={control}
          name="altitudeM"
          label={t('wizard.altitude')}
          inputMode="numeric"
        />
        <TextField control={control} name="lat" label={t('wizard.latitude')} inputMode="decimal" />
        <TextField control={control} name="lon" label={t('wizard.longitude')} inputMode="decimal" />
      </Card>
    </>
  );
}
