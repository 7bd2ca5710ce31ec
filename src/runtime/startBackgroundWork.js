import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { advanceClock, updateEnvironment } from '../environment/environmentSlice';

const CLOCK_INTERVAL_MS = 15_000;
// A restored mobile network reconnects thousands of phones in the same second.
const MAX_RECONNECT_JITTER_MS = 5_000;

/** Connects the runtime to the clock, the network and the app's lifecycle. Returns the function that disconnects it. */
export const startBackgroundWork = ({
  store,
  persistence,
  network,
  billingStore,
  readAloud,
  syncTask,
  contentTask,
  subscriptionTask,
}) => {
  const tasks = [syncTask, contentTask, subscriptionTask];
  const runTasks = () => tasks.forEach((task) => task.run());
  let reconnectTimer;
  let hasNetworkState = false;

  const handleClockTick = () => store.dispatch(advanceClock(Date.now()));

  const handleNetworkChange = ({ isOnline, isMetered }) => {
    store.dispatch(updateEnvironment({ isOnline, isMetered }));
    onlineManager.setOnline(isOnline);
    clearTimeout(reconnectTimer);
    if (isOnline)
      reconnectTimer = setTimeout(
        runTasks,
        hasNetworkState ? Math.random() * MAX_RECONNECT_JITTER_MS : 0,
      );
    hasNetworkState = true;
  };

  const handleAppStateChange = (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      handleClockTick();
      readAloud.refreshVoices();
      runTasks();
    } else if (appState === 'background') {
      readAloud.stop();
      persistence.flushChanges();
      syncTask.flush();
    }
  };

  handleClockTick();
  readAloud.refreshVoices();
  const clockTimer = setInterval(() => {
    handleClockTick();
    if (AppState.currentState !== 'background') syncTask.poll();
  }, CLOCK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const unsubscribeFunctions = [
    network.subscribe(handleNetworkChange),
    billingStore.subscribe(subscriptionTask.run),
  ];

  return () => {
    clearInterval(clockTimer);
    clearTimeout(reconnectTimer);
    appStateSubscription.remove();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    tasks.forEach((task) => task.stop());
  };
};
