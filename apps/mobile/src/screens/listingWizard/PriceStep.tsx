import { INCLUSION_KINDS, isStay, type ListingFormValues } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Card } from '../../components';
import { ChoiceField, DateTimeField, TextField } from '../../components/forms';
import { PriceField } from './PriceField';

export function PriceStep({ control }: { control: Control<ListingFormValues> }): ReactNode {
  const category = useWatch({ control, name: 'category' });
  return (
    <>
      <Card gap="lg">
        <PriceField control={control} name="price" />
        <DateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={t(isStay(category) ? 'listings.checkInBy' : 'listings.startsAt')}
          hint={t('wizard.timeHint')}
        />
        <TextField
          control={control}
          name="meetingPoint"
          label={t('listings.meetingPoint', { context: isStay(category) ? 'stay' : undefined })}
          icon="flag-outline"
        />
      </Card>
      <Card gap="lg">
        <ChoiceField
          control={control}
          name="inclusionKinds"
          label={t('listings.included')}
          options={INCLUSION_KINDS}
          getLabel={(kind) => t(`inclusion.${kind}`)}
        />
        <TextField
          multiline
          control={control}
          name="inclusions"
          label={t('wizard.otherInclusions')}
          hint={t('wizard.onePerLine')}
        />
      </Card>
    </>
  );
}
