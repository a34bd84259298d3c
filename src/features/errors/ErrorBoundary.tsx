import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import type { ErrorReporter } from '../../platform/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

interface ErrorBoundaryProps {
  errorReporter: ErrorReporter;
  children: ReactNode;
}

/** Remounting `children` restarts navigation at Home. The stores live above and are unaffected. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.errorReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    const clearError = (): void => this.setState({ hasError: false });
    return (
      <Screen footer={<Button label="Back to Home" flex={1} onPress={clearError} />}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Every score you entered is saved. Go back to Home and resume your game."
        />
      </Screen>
    );
  }
}
