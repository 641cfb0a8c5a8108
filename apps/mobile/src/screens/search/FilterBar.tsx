import { SORT_ORDERS, type SearchFilters, type SortOrder } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Chip, ChipRow, Column, Rail, Sheet } from '../../components';
import { FILTER_GROUPS, listActiveChips, type FilterGroup } from './filterChips';
import { FilterSheet } from './FilterSheet';

interface FilterBarProps {
  filters: SearchFilters;
  sort: SortOrder;
  onEdit(changes: SearchFilters): void;
  onSort(sort: SortOrder): void;
}

export function FilterBar({ filters, sort, onEdit, onSort }: FilterBarProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<FilterGroup | 'sort' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const chips = listActiveChips(filters);
  const unusedGroups = FILTER_GROUPS.filter((group) => !chips.some((chip) => chip.group === group));

  function chooseSort(option: SortOrder): void {
    onSort(option);
    closeSheet();
  }

  return (
    <Column>
      <ChipRow>
        {chips.map(({ label, group, removal }) =>
          group ? (
            <Chip
              key={label}
              isSelected
              label={label}
              trailingIcon="chevron-down"
              onPress={() => setOpenSheet(group)}
            />
          ) : (
            <Chip
              key={label}
              isSelected
              label={label}
              accessibleLabel={t('common.removeItem', { name: label })}
              trailingIcon="close"
              onPress={() => onEdit(removal)}
            />
          ),
        )}
      </ChipRow>
      <Rail>
        <Chip
          icon="swap-vertical"
          label={t(`search.sort.${sort}`)}
          onPress={() => setOpenSheet('sort')}
        />
        {unusedGroups.map((group) => (
          <Chip
            key={group}
            icon="add"
            label={t(`search.groups.${group}`)}
            onPress={() => setOpenSheet(group)}
          />
        ))}
      </Rail>
      {openSheet === 'sort' && (
        <Sheet title={t('search.sortBy')} onClose={closeSheet}>
          <ChipRow>
            {(Object.keys(SORT_ORDERS) as SortOrder[]).map((option) => (
              <Chip
                key={option}
                role="radio"
                label={t(`search.sort.${option}`)}
                isSelected={option === sort}
                onPress={() => chooseSort(option)}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
      {openSheet && openSheet !== 'sort' && (
        <FilterSheet group={openSheet} filters={filters} onEdit={onEdit} onClose={closeSheet} />
      )}
    </Column>
  );
}
