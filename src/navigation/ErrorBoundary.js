import { Component } from 'react';
import { Button, EmptyState, ScrollScreen } from '../components';
import { SignOutButton } from '../features/auth/components/SignOutButton';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { retryLabel = 'Back to the start', children } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <ScrollScreen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="That screen couldn’t be shown. Everything you saved is safe."
        >
          <Button label={retryLabel} onPress={() => this.setState({ hasError: false })} />
          <SignOutButton />
        </EmptyState>
      </ScrollScreen>
    );
  }
}
