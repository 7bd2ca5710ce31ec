import { createClient } from '@hey-api/openapi-ts';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'moyna-schemas-'));

await createClient({
  input: './server/openapi.yaml',
  output: outputDirectory,
  logs: { level: 'silent', file: false },
  parser: { filters: { tags: { exclude: ['editor'] }, orphans: false } },
  plugins: [
    {
      name: 'zod',
      compatibilityVersion: 3,
      dates: { offset: true },
      requests: false,
      responses: false,
    },
  ],
});

// The zod plugin emits no type annotations, so its output is valid JavaScript. The zod/v3 entry
// point adds about a fifth of the bytecode that the default one does.
const source = await readFile(path.join(outputDirectory, 'zod.gen.ts'), 'utf8');
await mkdir('api/generated', { recursive: true });
await writeFile('api/generated/schemas.js', source.replace("from 'zod'", "from 'zod/v3'"));
await rm(outputDirectory, { recursive: true });
