import { hasErrorCode } from '@goreto/core/startup';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Resource } from '../../data/resource';
import { describeError } from '../../i18n/describeError';
import { Button } from '../base/Button';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Placeholder } from './Placeholder';

interface StatusProps {
  resource: Resource<unknown>;
  placeholderRowCount?: number;
}

/** What stands in for data that is not there: loading, offline, failed or missing. */
export function ResourceFallback({ resource, placeholderRowCount }: StatusProps): ReactNode {
  const action = { label: t('common.tryAgain'), onPress: () => void resource.refresh() };
  if (hasErrorCode(resource.error, 'unreachable')) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="orange"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        action={action}
      />
    );
  }
  if (resource.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="red"
        title={t('common.failedTitle')}
        message={describeError(resource.error)}
        action={action}
      />
    );
  }
  if (resource.data === null) {
    return (
      <EmptyState
        icon="trail-sign"
        tone="grey"
        title={t('common.missingTitle')}
        message={t('errors.not_found')}
      />
    );
  }
  return <Placeholder rowCount={placeholderRowCount} />;
}

/** Says that the data on screen is a saved copy. */
export function StaleBanner({ resource }: StatusProps): ReactNode {
  const { error, updatedAt } = resource;
  if (!error) return null;
  const isOffline = hasErrorCode(error, 'unreachable');
  return (
    <Banner
      tone="orange"
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.refreshFailed')}
      message={updatedAt ? t('common.savedAsOf', { updatedAt }) : t('common.savedCopy')}
    >
      {!isOffline && (
        <Button
          isCompact
          variant="neutral"
          label={t('common.tryAgain')}
          onPress={() => void resource.refresh()}
        />
      )}
    </Banner>
  );
}
