import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error. Retrying mounts them again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenScrollView>
          <ErrorState
            title="Something went wrong"
            message="Wagenest couldn't show this screen. Everything you saved is still on this phone."
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
