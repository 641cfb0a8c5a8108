import { formatPhone, type BusinessDetails, type Operator } from '@goreto/core';
import { t } from 'i18next';
import { Avatar } from '../../components/base/Avatar';
import { createColumn } from '../../components/tables/columns';
import type { Column } from '../../components/tables/Table';

export function createBusinessColumns(
  getDetails: (operator: Operator) => BusinessDetails,
): Column<Operator>[] {
  return [
    createColumn(t('business.businessName'), (operator) => (
      <span className="flex items-center gap-2.5">
        <Avatar name={getDetails(operator).businessName} />
        {getDetails(operator).businessName}
      </span>
    )),
    createColumn(t('business.registrationNo'), (operator) => getDetails(operator).registrationNo),
    createColumn(t('business.phone'), (operator) => formatPhone(getDetails(operator).phone)),
  ];
}
