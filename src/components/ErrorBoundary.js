import { Component } from 'react';

import { ErrorState } from './ErrorState';

/** Replaces a subtree that failed to render with an error state that can mount it again. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorState error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
