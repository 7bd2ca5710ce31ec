import { hideAsync } from 'expo-splash-screen';
import { Component } from 'react';

import RecoveryScreen from './RecoveryScreen';

/** Restarting remounts the children, which reload their state from storage. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    hideAsync();
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
