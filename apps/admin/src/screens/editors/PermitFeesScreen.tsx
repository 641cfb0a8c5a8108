import {
  formatDate,
  formatRupeesForInput,
  NATIONALITIES,
  REGION_IDS,
  toNepalDate,
  type PermitFee,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Field } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';
import { SectionHeader } from '../../components/layout/PageHeader';
import { createColumn, createMoneyColumn } from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { useServerQuery } from '../../data/useServerQuery';
import { useServices } from '../../services';
import { useNewId } from './useNewId';

const BLANK_FIELDS = {
  name: '',
  region: REGION_IDS[0],
  fees: { nepali: '', saarc: '', other: '' },
};

function PermitFeeFields(): ReactNode {
  return (
    <>
      <Field name="name" label={t('fields.name')} />
      <Field as="select" name="region" label={t('fields.region')}>
        {REGION_IDS.map((region) => (
          <option key={region} value={region}>
            {t(`region.${region}`)}
          </option>
        ))}
      </Field>
      {NATIONALITIES.map((nationality) => (
        <Field
          key={nationality}
          name={`fees.${nationality}`}
          label={t('permits.feeInput', { nationality: t(`permits.nationalities.${nationality}`) })}
        />
      ))}
      <Field type="date" name="checkedOn" label={t('permits.checkedOn')} />
    </>
  );
}

function renderActions({ id: permitFeeId, feesPaisa, ...fields }: PermitFee): ReactNode {
  const fees = {
    nepali: formatRupeesForInput(feesPaisa.nepali),
    saarc: formatRupeesForInput(feesPaisa.saarc),
    other: formatRupeesForInput(feesPaisa.other),
  };
  return (
    <div className="flex justify-end gap-2">
      <FormButton
        wording="editPermitFee"
        action="staff.savePermitFee"
        input={{ permitFeeId, fees, ...fields }}
      >
        <PermitFeeFields />
      </FormButton>
      <FormButton
        variant="danger"
        wording="deletePermitFee"
        values={{ name: fields.name }}
        action="staff.deletePermitFee"
        input={{ permitFeeId }}
      />
    </div>
  );
}

export function PermitFeesScreen(): ReactNode {
  const { clock } = useServices();
  const [permitFeeId, renewId] = useNewId();
  const permitFees = useServerQuery(['permitFees'], (client) => client.plans.fetchPermitFees());
  return (
    <>
      <SectionHeader name="permits">
        <FormButton
          variant="primary"
          icon="add"
          wording="addPermitFee"
          action="staff.savePermitFee"
          input={{ ...BLANK_FIELDS, permitFeeId, checkedOn: toNepalDate(clock.now()) }}
          onDone={renewId}
        >
          <PermitFeeFields />
        </FormButton>
      </SectionHeader>
      <RecordTable<PermitFee>
        label={t('permits.title')}
        resource={permitFees}
        empty={{ icon: 'permits', title: t('permits.emptyTitle'), message: t('permits.empty') }}
        columns={[
          createColumn(t('permits.permit'), ({ name }) => name),
          createColumn(t('fields.region'), ({ region }) => t(`region.${region}`)),
          ...NATIONALITIES.map((nationality) =>
            createMoneyColumn<PermitFee>(
              t(`permits.nationalities.${nationality}`),
              ({ feesPaisa }) => feesPaisa[nationality],
            ),
          ),
          createColumn(t('permits.checkedOn'), ({ checkedOn }) => formatDate(checkedOn)),
          { heading: t('fields.actions'), isRightAligned: true, renderCell: renderActions },
        ]}
      />
    </>
  );
}
