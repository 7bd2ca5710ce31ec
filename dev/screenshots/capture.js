// Usage: npm run screenshots -- [--flow PATTERN] [--variant PATTERN] [--skip-export]
import { once } from 'node:events';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '../browser/launchChromium';
import { createFixtureServer } from '../fixtures/createFixtureServer';
import { exportPreview } from './exportPreview';
import { openPreview } from './openPreview';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PHONE = { width: 360, height: 780 };
const VARIANTS = {
  'bn-light': { language: 'bn', theme: 'light', viewport: PHONE },
  'bn-dark': { language: 'bn', theme: 'dark', viewport: PHONE },
  'en-light': { language: 'en', theme: 'light', viewport: PHONE },
  'en-dark': { language: 'en', theme: 'dark', viewport: PHONE },
  'bn-narrow': { language: 'bn', theme: 'light', viewport: { width: 320, height: 568 } },
  'bn-large-text': { language: 'bn', theme: 'light', viewport: PHONE, textScale: 1.6 },
};

/** Each `*Flows.js` in this directory exports an object of flows under the file's own name. */
const loadFlows = () => {
  const flowGroups = readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('Flows.js'))
    .map((fileName) => require(`./${fileName}`)[path.basename(fileName, '.js')]);
  return Object.assign({}, ...flowGroups);
};

const filterByName = (items, pattern) =>
  Object.entries(items).filter(([name]) => new RegExp(pattern).test(name));

const captureScreenshots = async ({
  flow: flowPattern,
  variant: variantPattern,
  'skip-export': isExportSkipped,
}) => {
  const flows = filterByName(loadFlows(), flowPattern);
  if (flows.length === 0) throw new Error(`no flow matches --flow=${flowPattern}`);
  if (!isExportSkipped) exportPreview({ stdio: 'inherit' });
  const { server, api } = createFixtureServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const browser = await launchChromium();

  for (const [variantName, variant] of filterByName(VARIANTS, variantPattern)) {
    const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', variantName);
    mkdirSync(outputDirectory, { recursive: true });
    for (const [flowName, runFlow] of flows) {
      const preview = await openPreview({
        browser,
        api,
        apiPort: server.address().port,
        variant,
        outputDirectory,
      });
      await runFlow(preview).catch(async (error) => {
        console.error(
          `flow=${flowName} variant=${variantName} failed: ${error.message.split('\n', 3).join(' ')}`,
        );
        await preview.capture(`failed-${flowName}`);
        process.exitCode = 1;
      });
      await preview.page.context().close();
    }
  }
  await browser.close();
  server.close();
};

const { values } = parseArgs({
  options: {
    flow: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    'skip-export': { type: 'boolean' },
  },
});
captureScreenshots(values);
