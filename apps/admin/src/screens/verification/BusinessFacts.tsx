import { formatPhone, type BusinessDetails, type Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { UserName } from '../../components/tables/RecordText';

const FIELD_NAMES = ['businessName', 'registrationNo', 'pan', 'phone', 'payoutAccount'] as const;

function formatField(details: BusinessDetails, name: (typeof FIELD_NAMES)[number]): string {
  return (name === 'phone' ? formatPhone(details.phone) : details[name]) || t('common.none');
}

/** Where `details` differ from the operator's current ones, the current value is shown too. */
export function BusinessFacts({
  operator,
  details = operator,
}: {
  operator: Operator;
  details?: BusinessDetails;
}): ReactNode {
  return (
    <FactList>
      <Fact label={t('fields.owner')}>
        <UserName id={operator.userId} />
      </Fact>
      {FIELD_NAMES.map((name) => (
        <Fact key={name} label={t(`business.${name}`)}>
          {formatField(details, name)}
          {details[name] !== operator[name] && (
            <span className="block text-xs text-amber">
              {t('verification.changedFrom', { value: formatField(operator, name) })}
            </span>
          )}
        </Fact>
      ))}
    </FactList>
  );
}
