import {
  CATEGORIES,
  DIFFICULTIES,
  formatMonthName,
  formatRupeesForInput,
  MONTHS,
  positiveRupeesField,
  type SearchFilters,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Button, Chip, ChipRow, Sheet } from '../../components';
import { TextField, useActionForm } from '../../components/forms';
import { useLanguage } from '../../i18n/language';
import { PlaceSheet } from '../places/PlaceSheet';
import { CLEARED_FILTERS, describeLength, type FilterGroup } from './filterChips';

// prettier-ignore
const LENGTH_OPTIONS: SearchFilters[] = [
  { minDays: 1, maxDays: 1 }, { maxDays: 3 }, { maxDays: 5 }, { maxDays: 7 }, { maxDays: 10 },
  { minDays: 8, maxDays: 14 }, { minDays: 15 },
];

interface FilterSheetProps {
  group: FilterGroup;
  filters: SearchFilters;
  onEdit(changes: SearchFilters): void;
  onClose(): void;
}

function PriceForm({ filters, onEdit }: Pick<FilterSheetProps, 'filters' | 'onEdit'>): ReactNode {
  const { control, submit } = useActionForm({
    schema: z.object({ price: positiveRupeesField }),
    defaultValues: {
      price: filters.maxPricePaisa ? formatRupeesForInput(filters.maxPricePaisa) : '',
    },
    onSubmit: async ({ price }) => onEdit({ maxPricePaisa: positiveRupeesField.parse(price) }),
  });
  return (
    <>
      <TextField
        control={control}
        name="price"
        label={t('search.maxPrice')}
        inputMode="decimal"
        onSubmitEditing={submit}
      />
      <Button label={t('search.apply')} onPress={submit} />
    </>
  );
}

export function FilterSheet({ group, filters, onEdit, onClose }: FilterSheetProps): ReactNode {
  const language = useLanguage();
  const title = t(`search.groups.${group}`);
  function applyEdit(changes: SearchFilters): void {
    onEdit({ ...CLEARED_FILTERS[group], ...changes });
    onClose();
  }
  const clearButton = (
    <Button
      isCompact
      variant="neutral"
      label={t('search.clearFilter')}
      onPress={() => applyEdit({})}
    />
  );

  if (group === 'region') {
    return (
      <PlaceSheet
        title={title}
        onClose={onClose}
        onSelectRegion={(region) => applyEdit({ region })}
        onSelectRoute={({ id, region }) => applyEdit({ region, routeId: id })}
      >
        {clearButton}
      </PlaceSheet>
    );
  }
  const options = {
    category: CATEGORIES.map((category) => ({
      label: t(`categoryPlural.${category}`),
      changes: { category },
    })),
    difficulty: DIFFICULTIES.map((difficulty) => ({
      label: t(`difficulty.${difficulty}`),
      changes: { difficulty },
    })),
    month: MONTHS.map((month) => ({ label: formatMonthName(month, language), changes: { month } })),
    days: LENGTH_OPTIONS.map((changes) => ({
      label: describeLength({ category: filters.category, ...changes }) ?? '',
      changes,
    })),
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {group === 'price' ? (
        <PriceForm filters={filters} onEdit={applyEdit} />
      ) : (
        <ChipRow>
          {options[group].map(({ label, changes }) => (
            <Chip key={label} label={label} onPress={() => applyEdit(changes)} />
          ))}
        </ChipRow>
      )}
      {clearButton}
    </Sheet>
  );
}
