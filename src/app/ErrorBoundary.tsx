import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DarkScreen, EmptyState, ScrollPage } from '@/components';
import { DetailScreen, SectionScreen } from '@/features/shell';

type ErrorBoundaryProps = { renderFallback(reset: () => void): ReactNode; children: ReactNode };

type State = { hasError: boolean };

class ErrorBoundary extends Component<ErrorBoundaryProps, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}

export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      renderFallback={(reset) => (
        <DarkScreen>
          <EmptyState
            icon="alert-triangle"
            variant="error"
            title={t('shell.crashTitle')}
            message={t('shell.crashMessage')}
            action={{ label: t('shell.restart'), onPress: reset }}
          />
        </DarkScreen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

/** Keeps the menu or Back working when a screen fails to render, as a restart would reopen it. */
export function ScreenErrorBoundary(props: {
  isSection: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const Frame = props.isSection ? SectionScreen : DetailScreen;
  return (
    <ErrorBoundary
      renderFallback={(reset) => (
        <Frame title="Gatehouse">
          <ScrollPage>
            <EmptyState
              icon="alert-triangle"
              variant="error"
              title={t('shell.crashTitle')}
              message={t('shell.screenCrashMessage')}
              action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: reset }}
            />
          </ScrollPage>
        </Frame>
      )}
    >
      {props.children}
    </ErrorBoundary>
  );
}
