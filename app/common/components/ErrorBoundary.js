import { Component } from 'react';

import ErrorState from './ErrorState.js';

/** Replaces a screen that threw while rendering with an error and Retry. React logs the error. */
export default class ErrorBoundary extends Component {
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
