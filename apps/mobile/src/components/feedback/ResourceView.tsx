import { describeError, hasErrorCode } from '@goreto/core/startup';
import { t } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import type { Resource } from '../../data/resource';
import { useRefreshTask } from '../../data/useRefreshTask';
import { IconButton } from '../base/IconButton';
import { Banner } from './Banner';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Placeholder } from './Placeholder';

const SLOW_LOAD_DELAY_MS = 8000;

interface StatusProps {
  resource: Resource<unknown>;
}

function RefreshButton({
  resource,
  label = t('common.refresh'),
}: StatusProps & { label?: string }): ReactNode {
  const { run, isRunning } = useRefreshTask(resource);
  return (
    <IconButton icon="refresh" fill="surface" label={label} isDisabled={isRunning} onPress={run} />
  );
}

/** A stalled request can take a minute to fail, so a long wait is explained and can be restarted. */
function SlowLoadBanner({ resource }: StatusProps): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  return (
    <Banner
      tone="orange"
      icon="hourglass"
      message={t('common.slowLoad')}
      accessory={<RefreshButton resource={resource} />}
    />
  );
}

function describeFailure(error: Error): Required<Omit<EmptyStateProps, 'action'>> {
  return hasErrorCode(error, 'unreachable')
    ? {
        icon: 'cloud-offline',
        tone: 'orange',
        title: t('common.offlineTitle'),
        message: t('common.offlineMessage'),
      }
    : {
        icon: 'alert-circle',
        tone: 'red',
        title: t('common.failedTitle'),
        message: describeError(error),
      };
}

interface FallbackProps extends StatusProps {
  /** Given for one section of a page, whose failure is then a banner instead of a full card. */
  placeholderRowCount?: number;
}

/** What stands in for data that is not there: loading, offline, failed or missing. */
export function ResourceFallback({ resource, placeholderRowCount }: FallbackProps): ReactNode {
  const { run, isRunning } = useRefreshTask(resource);
  if (resource.error) {
    const failure = describeFailure(resource.error);
    const label = t('common.tryAgain');
    return placeholderRowCount ? (
      <Banner {...failure} accessory={<RefreshButton resource={resource} label={label} />} />
    ) : (
      <EmptyState {...failure} action={{ label, isBusy: isRunning, onPress: run }} />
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
  return (
    <>
      <SlowLoadBanner resource={resource} />
      <Placeholder rowCount={placeholderRowCount} />
    </>
  );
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
      accessory={<RefreshButton resource={resource} />}
    />
  );
}
