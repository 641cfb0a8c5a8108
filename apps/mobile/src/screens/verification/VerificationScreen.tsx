import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button, Header, IconButton, Page, ResourceBody } from '../../components';
import { confirmDiscard } from '../../navigation/useLeaveWarning';
import { useUser } from '../../stores/session';
import { BusinessFacts } from './BusinessFacts';
import { useOperator } from './useOperator';
import { VerificationBanner } from './VerificationBanner';
import { removeVerificationDraft, VerificationWizard } from './VerificationWizard';

export function VerificationScreen(): ReactNode {
  const resource = useOperator(useUser().id);
  const [isEditing, setIsEditing] = useState(false);
  const { data } = resource;

  async function discardChanges(): Promise<void> {
    if (!(await confirmDiscard())) return;
    removeVerificationDraft();
    setIsEditing(false);
  }

  return (
    <Page>
      <Header
        title={t(data === null ? 'verification.listYourBusiness' : 'verification.title')}
        actions={
          isEditing && (
            <IconButton
              icon="arrow-undo-outline"
              label={t('common.discard')}
              onPress={discardChanges}
            />
          )
        }
      />
      {data === null || isEditing ? (
        <VerificationWizard
          details={data?.submission?.details ?? data}
          onSubmitted={() => setIsEditing(false)}
        />
      ) : (
        <ResourceBody resource={resource}>
          {(operator) => (
            <>
              <VerificationBanner operator={operator} />
              <BusinessFacts
                title={t('verification.details')}
                details={operator.submission?.details ?? operator}
              />
              <Button
                variant={operator.rejectReason ? 'primary' : 'outline'}
                label={t(operator.rejectReason ? 'verification.resubmit' : 'verification.change')}
                onPress={() => setIsEditing(true)}
              />
            </>
          )}
        </ResourceBody>
      )}
    </Page>
  );
}
