import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

import { DarkScreen, EmptyState } from '@/components';

type State = { hasError: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <DarkScreen>
        <EmptyState
          icon="alert-triangle"
          variant="error"
          title={t('shell.crashTitle')}
          message={t('shell.crashMessage')}
          action={{ label: t('shell.restart'), onPress: () => this.setState({ hasError: false }) }}
        />
      </DarkScreen>
    );
  }
}
