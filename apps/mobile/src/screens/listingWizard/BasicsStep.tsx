import {
  CATEGORIES,
  findKnownRoute,
  getRegionFormValues,
  getRouteFormValues,
  LISTING_LIMITS,
  type Category,
  type ListingFormValues,
} from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card, Column, Tiles } from '../../components';
import { Field, PickerRow, TextField, type ActionForm } from '../../components/forms';
import { CATEGORY_STYLES } from '../listings/categoryStyles';
import { PlaceSheet } from '../places/PlaceSheet';
import { getDefaultStartTime } from './getDefaultStartTime';

export function BasicsStep({ form }: { form: ActionForm<ListingFormValues> }): ReactNode {
  const { control } = form;
  const [category, region, routeId] = useWatch({
    control,
    name: ['category', 'region', 'routeId'],
  });
  const { fieldState } = useController({ control, name: 'region' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTrek = category === 'trek';
  const placeLabel = t(isTrek ? 'wizard.routeOrRegion' : 'wizard.place');
  const routeName = isTrek ? findKnownRoute(routeId)?.name : undefined;

  function changeCategory(newCategory: Category): void {
    if (form.getValues('startTime') === getDefaultStartTime(category))
      form.setValue('startTime', getDefaultStartTime(newCategory));
    form.setValue('category', newCategory);
  }

  function fillValues(values: Partial<ListingFormValues>): void {
    for (const [name, value] of Object.entries(values))
      form.setValue(name as keyof ListingFormValues, value, { shouldValidate: true });
    setIsSheetOpen(false);
  }

  return (
    <Card gap="lg">
      <Field label={t('wizard.category')}>
        <Column role="radiogroup">
          <Tiles
            columnCount={3}
            tiles={CATEGORIES.map((option) => ({
              ...CATEGORY_STYLES[option],
              label: t(`category.${option}`),
              isSelected: option === category,
              onPress: () => changeCategory(option),
            }))}
          />
        </Column>
      </Field>
      <Field error={fieldState.error}>
        <PickerRow
          label={placeLabel}
          value={routeName ?? (region ? t(`region.${region}`) : t('common.choose'))}
          note={t('wizard.placeHint')}
          isInvalid={fieldState.invalid}
          onPress={() => setIsSheetOpen(true)}
        />
      </Field>
      <TextField
        control={control}
        name="title"
        label={t('wizard.title')}
        lengthLimit={LISTING_LIMITS.titleLength}
        autoCapitalize="words"
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('wizard.description')}
        lengthLimit={LISTING_LIMITS.descriptionLength}
      />
      {isSheetOpen && (
        <PlaceSheet
          title={placeLabel}
          onSelectRoute={
            isTrek ? (knownRoute) => fillValues(getRouteFormValues(knownRoute)) : undefined
          }
          onSelectRegion={(regionId) => fillValues(getRegionFormValues(regionId))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
