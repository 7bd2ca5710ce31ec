import path from 'node:path';

import { createI18n } from '../../src/i18n/createI18n';
import { TRANSLATIONS } from '../../src/runtime/features';
import { buildStoredRows } from '../fakes/storedState';

const APP_ORIGIN = 'http://localhost:8081';
const API_ORIGIN = 'http://localhost:8080';
const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const SETTLE_MS = 700;

// This runs in the page, where the helper that Babel adds for destructuring does not exist.
const writeRows = (rows) =>
  new Promise((resolve) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      rows.forEach((row) => transaction.objectStore('keyval').put(row[1], row[0]));
      transaction.oncomplete = () => resolve(request.result.close());
    };
  });

// A browser has no system font scale, so each text element is enlarged in place.
const scaleText = (systemScale) => {
  // This runs in the page too, so it names no function: tsx would wrap one in a helper.
  const elements = [
    ...document.querySelectorAll(
      ':is([dir=auto], [dir=auto] span):not([data-scaled], [style*=ionicons])',
    ),
  ].filter(
    (element) =>
      !element.parentElement.closest('[data-scaled]') ||
      getComputedStyle(element).fontSize !== getComputedStyle(element.parentElement).fontSize,
  );
  const sizes = elements.map((element) => {
    // react-native-web drops the props that limit scaling, so they are read from React's tree.
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    do fiber = fiber.return;
    while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.maxFontSizeMultiplier);
    const props = fiber?.memoizedProps ?? {};
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(systemScale, maxScale ?? systemScale);
    return ['fontSize', 'lineHeight'].map(
      (name) => `${parseFloat(getComputedStyle(element)[name]) * scale}px`,
    );
  });
  elements.forEach((element, index) => {
    [element.style.fontSize, element.style.lineHeight] = sizes[index];
    element.dataset.scaled = 'true';
  });
};

/** Opens the exported preview in a new browser context and returns the actions that flows use. */
export const openPreview = async ({ browser, api, apiPort, variant, outputDirectory }) => {
  const { language, theme, viewport, textScale } = variant;
  const context = await browser.newContext({ viewport, deviceScaleFactor: 2, colorScheme: theme });
  const page = await context.newPage();
  const t = createI18n(TRANSLATIONS).getFixedT(language);
  const network = { state: 'online' };
  page.setDefaultTimeout(20_000);
  if (textScale) await page.addInitScript(`globalThis.moynaFontScale = ${textScale}`);
  page.on('pageerror', (error) => console.error(`page error: ${error.stack}`));

  await page.routeWebSocket(/league/, () => {});
  await page.route(`${APP_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    if (pathname === '/blank') return route.fulfill({ body: '', contentType: 'text/html' });
    return route
      .fulfill({
        path: path.join(
          EXPORT_DIRECTORY,
          pathname === '/' ? 'index.html' : decodeURIComponent(pathname),
        ),
      })
      .catch(() => route.abort());
  });
  await page.route(`${API_ORIGIN}/**`, (route) => {
    if (network.state === 'stalled') return undefined;
    if (network.state === 'offline') return route.abort();
    if (network.state === 'failing')
      return route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
    return route
      .fetch({ url: route.request().url().replace(API_ORIGIN, `http://127.0.0.1:${apiPort}`) })
      .then((response) => route.fulfill({ response }))
      .catch(() => route.abort().catch(() => {}));
  });

  const findControl = (name) =>
    page
      .locator(':is([role=button], [role=radio], [role=tab]):not([aria-hidden=true] *)')
      .and(
        page
          .getByLabel(name, { exact: true })
          .or(page.locator('*', { has: page.getByText(name, { exact: true }) }))
          .or(page.getByText(name, { exact: true })),
      )
      .last();

  return {
    page,
    t,
    language,
    api,
    /** Starts the app with `slices` as its stored state. */
    launch: async (slices = {}, extraRows = []) => {
      const settings = { uiLanguage: language, ...slices.settings };
      await page.goto(`${APP_ORIGIN}/blank`);
      await page.evaluate(writeRows, [
        ...(await buildStoredRows({ ...slices, settings })),
        ...extraRows,
      ]);
      await page.goto(APP_ORIGIN);
    },
    /** `state` is `online`, `offline`, `stalled` or `failing`. */
    setNetwork: async (state) => {
      network.state = state;
      await context.setOffline(state === 'offline');
    },
    /** Keeps its first match. If the screen that is leaving has the same `name`, wait for the next screen first. */
    press: (name) => findControl(name).click(),
    pressKey: (key, options) => findControl(t(key, options)).click(),
    type: (key, text) =>
      page
        .getByRole('textbox', { name: t(key) })
        .last()
        .fill(text),
    waitForText: (text) => page.getByText(text).last().waitFor(),
    capture: async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      if (textScale) {
        await page.evaluate(scaleText, textScale);
        await page.waitForTimeout(SETTLE_MS);
      }
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    },
  };
};
