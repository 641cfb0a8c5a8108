import { businessDetailsSchema, formatPhone, type BusinessDetails } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Card } from '../../components';
import { PhoneField, TextField, useActionForm, Wizard } from '../../components/forms';
import { callAction } from '../../data/client';
import { createSavedStore } from '../../offline/createSavedStore';
import { useUser } from '../../stores/session';
import { clearUploadQueue } from '../uploads/useUploadQueue';
import { DocumentField } from './DocumentField';

const draftStore = createSavedStore<BusinessDetails | null>('verificationDraft', null);

export function removeVerificationDraft(): void {
  draftStore.update(() => null);
  clearUploadQueue('docUrls.0');
  clearUploadQueue('docUrls.1');
}

const BLANK_DETAILS = {
  businessName: '',
  registrationNo: '',
  payoutAccount: '',
  pan: '',
  docUrls: ['', ''],
};

interface VerificationWizardProps {
  details: BusinessDetails | null | undefined;
  onSubmitted(): void;
}

function StepCard({ tip, children }: { tip: string; children: ReactNode }): ReactNode {
  return (
    <>
      <Banner tone="green" icon="bulb" message={tip} />
      <Card gap="lg">{children}</Card>
    </>
  );
}

export function VerificationWizard({ details, onSubmitted }: VerificationWizardProps): ReactNode {
  const user = useUser();
  const form = useActionForm({
    schema: businessDetailsSchema,
    defaultValues: draftStore.getValue() ??
      details ?? { ...BLANK_DETAILS, phone: user.phone ? formatPhone(user.phone) : '' },
    onChange: (values) => draftStore.update(() => values),
    async onSubmit(values) {
      await callAction('account.submitVerification', values);
      removeVerificationDraft();
      onSubmitted();
    },
  });
  const { control } = form;

  const businessStep = (
    <StepCard tip={t('verification.businessTip')}>
      <TextField
        control={control}
        name="businessName"
        label={t('business.businessName')}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="registrationNo"
        label={t('business.registrationNo')}
        hint={t('verification.registrationHint')}
        icon="document-text-outline"
        autoCorrect={false}
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('business.phone')}
        hint={t('verification.phoneHint')}
      />
    </StepCard>
  );
  const payoutStep = (
    <StepCard tip={t('verification.payoutTip')}>
      <TextField
        control={control}
        name="payoutAccount"
        label={t('business.payoutAccount')}
        hint={t('verification.payoutHint')}
        icon="wallet-outline"
      />
      <TextField
        control={control}
        name="pan"
        label={t('verification.optionalPan')}
        icon="receipt-outline"
        inputMode="numeric"
      />
    </StepCard>
  );
  const documentsStep = (
    <StepCard tip={t('verification.documentsTip')}>
      <DocumentField
        control={control}
        name="docUrls.0"
        label={t('business.identityDocument')}
        hint={t('verification.identityHint')}
      />
      <DocumentField
        control={control}
        name="docUrls.1"
        label={t('business.registrationDocument')}
        hint={t('verification.certificateHint')}
      />
    </StepCard>
  );
  return (
    <Wizard
      form={form}
      submitLabel={t('verification.submit')}
      steps={[
        {
          label: t('verification.steps.business'),
          icon: 'storefront',
          fields: ['businessName', 'registrationNo', 'phone'],
          content: businessStep,
        },
        {
          label: t('verification.steps.payout'),
          icon: 'wallet',
          fields: ['payoutAccount', 'pan'],
          content: payoutStep,
        },
        {
          label: t('verification.steps.documents'),
          icon: 'documents',
          fields: ['docUrls'],
          content: documentsStep,
        },
      ]}
    />
  );
}
