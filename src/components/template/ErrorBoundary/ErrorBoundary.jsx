import { Component } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces `children` after a render error, and mounts them again on request. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return (
        <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}
