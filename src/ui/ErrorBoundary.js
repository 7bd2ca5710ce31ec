import { hideAsync } from 'expo-splash-screen';
import { Component } from 'react';
import { Translation } from 'react-i18next';

import Button from './Button';
import MessageView from './MessageView';
import Screen from './Screen';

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
    return (
      <Translation>
        {(t) => (
          <Screen
            footer={
              <Button
                label={t('crash.restart')}
                onPress={() => this.setState({ hasError: false })}
              />
            }
          >
            <MessageView pose="sad" title={t('crash.title')} message={t('crash.message')} />
          </Screen>
        )}
      </Translation>
    );
  }
}
