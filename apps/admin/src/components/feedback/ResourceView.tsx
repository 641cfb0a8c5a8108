import { describeError, hasErrorCode } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Resource } from '../../data/resource';
import { Button } from '../base/Button';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** A resource that has no data yet: loading, offline or failed. */
export function PendingState({ resource }: { resource: Resource<unknown> }): ReactNode {
  if (!resource.error) return <LoadingState />;
  const isOffline = hasErrorCode(resource.error, 'unreachable');
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      tone={isOffline ? 'amber' : 'red'}
      title={t(isOffline ? 'common.offline' : 'common.failed')}
      message={describeError(resource.error)}
    >
      <Button onClick={resource.retry}>{t('common.retry')}</Button>
    </EmptyState>
  );
}

interface ResourceViewProps<Data> {
  resource: Resource<Data | null>;
  children(data: Data): ReactNode;
}

export function ResourceView<Data>({ resource, children }: ResourceViewProps<Data>): ReactNode {
  const { data, error, retry } = resource;
  if (data === undefined) return <PendingState resource={resource} />;
  if (data === null)
    return (
      <EmptyState
        icon="search"
        tone="grey"
        title={t('common.notFound')}
        message={t('errors.not_found')}
      />
    );
  return (
    <>
      {error && (
        <Banner tone="amber" action={<Button onClick={retry}>{t('common.retry')}</Button>}>
          {t(hasErrorCode(error, 'unreachable') ? 'common.staleOffline' : 'common.staleFailed')}
        </Banner>
      )}
      {children(data)}
    </>
  );
}
