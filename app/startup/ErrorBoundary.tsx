import { Component, type ReactNode } from 'react';

import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Screen } from '../../src/components/common/Screen';

interface ErrorBoundaryProps {
  logError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen
        footer={
          <Button label="Back to my diary" onPress={() => this.setState({ hasFailed: false })} />
        }
      >
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Mitten couldn't show that screen. Everything you saved is still in your diary."
        />
      </Screen>
    );
  }
}
