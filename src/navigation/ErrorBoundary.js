import { Component } from 'react';
import { Button, EmptyState, ScrollScreen } from '../components';
import { SignOutButton } from '../features/auth/components/SignOutButton';
import { ServicesContext } from '../services/ServicesContext';

export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.reportError(error);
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
