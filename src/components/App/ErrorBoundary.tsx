import { Component, type ReactNode } from 'react';
import { i18n } from '../../locales/i18n';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
