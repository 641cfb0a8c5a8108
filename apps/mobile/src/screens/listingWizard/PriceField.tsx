import { parseRupees } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { TextField, type BoundFieldProps } from '../../components/forms';

/** Its hint repeats the amount as it is parsed, so that a missing zero is noticed. */
export function PriceField<Values extends FieldValues>(
  props: Pick<BoundFieldProps<Values>, 'control' | 'name'>,
): ReactNode {
  const pricePaisa = parseRupees(useWatch(props));
  return (
    <TextField
      {...props}
      label={t('wizard.price')}
      hint={pricePaisa ? t('wizard.pricePreview', { pricePaisa }) : t('wizard.priceHint')}
      icon="pricetag-outline"
      inputMode="decimal"
    />
  );
}
