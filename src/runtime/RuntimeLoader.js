import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { DependencyContext } from '../dependencies/useDependency';
import SettingsThemeProvider from '../settings/SettingsThemeProvider';
import DoubleTapProvider from '../ui/DoubleTapProvider';
import ToastProvider from '../ui/ToastProvider';
import { createRuntime } from './createRuntime';
import { startBackgroundWork } from './startBackgroundWork';

// After a restart from the recovery screen, two runtimes must never write to storage together.
let previousShutdown = Promise.resolve();

const followLanguageSetting = (store, i18n) => {
  const applyLanguage = () => {
    const { uiLanguage } = store.getState().settings;
    if (i18n.language !== uiLanguage) i18n.changeLanguage(uiLanguage);
  };
  applyLanguage();
  return store.subscribe(applyLanguage);
};

/** Renders `children` once the stored state is open. A failure to open it reaches the error boundary. */
const RuntimeLoader = ({ services, i18n, children }) => {
  const [{ runtime, error }, setResult] = useState({});

  useEffect(() => {
    let isMounted = true;
    let stopFunctions = [];
    const pendingRuntime = previousShutdown.then(() => createRuntime(services));
    pendingRuntime.then(
      (createdRuntime) => {
        if (!isMounted) return;
        stopFunctions = [
          followLanguageSetting(createdRuntime.store, i18n),
          startBackgroundWork(createdRuntime),
        ];
        setResult({ runtime: createdRuntime });
      },
      (loadError) => setResult({ error: loadError }),
    );
    return () => {
      isMounted = false;
      stopFunctions.forEach((stop) => stop());
      previousShutdown = pendingRuntime
        .then(({ persistence }) => persistence.close())
        .catch(() => {});
    };
  }, [services, i18n]);

  if (error) throw error;
  if (!runtime) return null;

  return (
    <DependencyContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <SettingsThemeProvider>
            <ToastProvider>
              <DoubleTapProvider>{children}</DoubleTapProvider>
            </ToastProvider>
          </SettingsThemeProvider>
        </QueryClientProvider>
      </Provider>
    </DependencyContext>
  );
};

export default RuntimeLoader;
