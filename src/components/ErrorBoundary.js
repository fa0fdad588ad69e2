import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import { t } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces the app with a restart offer after a render error, or `initialError` at start-up. */
export class ErrorBoundary extends Component {
  state = { hasFailed: Boolean(this.props.initialError) };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => reloadAppAsync()} />
        </EmptyState>
      </Screen>
    );
  }
}
