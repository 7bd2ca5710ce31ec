// Reads the output of `expo export --source-maps`: fails if a bundle has a development module,
// and prints each platform's size.
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|content)\//;
const MEGABYTE = 1_000_000;

const readExportedFile = (file) => readFileSync(`dist/${file}`);

const formatTotalSize = (buffers) =>
  `${(buffers.reduce((sum, { length }) => sum + length, 0) / MEGABYTE).toFixed(2)} MB`;

for (const [platform, { bundle, assets }] of Object.entries(
  JSON.parse(readExportedFile('metadata.json')).fileMetadata,
)) {
  const { sources } = JSON.parse(readExportedFile(`${bundle}.map`));
  if (!sources.includes('/App.js'))
    throw new Error(
      `the source map of platform=${platform} lacks /App.js, so its paths cannot be checked`,
    );
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0)
    throw new Error(`platform=${platform} bundles ${developmentModules.join(', ')}`);

  const files = [...new Set([bundle, ...assets.map(({ path }) => path)])].map(readExportedFile);
  console.log(
    `${platform}: ${formatTotalSize(files)}, ${formatTotalSize(files.map((file) => gzipSync(file)))} gzipped; no development module`,
  );
}
