import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { CenteredPage } from '../layout/Page';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <CenteredPage>
        <EmptyState
          icon="alert-circle"
          tone="red"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </CenteredPage>
    );
  }
}
