import { press, renderApp } from './renderApp';

/** Starts the app and opens the feature that Home lists as `name`. */
export const renderFeature = async (name, options) => {
  const app = await renderApp(options);
  await press(name);
  return app;
};
