// Usage: npm run test:e2e -- [file name filter...] [--name test title pattern]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from '../dev/expoCli.js';
import { startPreview } from '../test/e2e/harness/previewBuild.mjs';

const TEST_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test/e2e');

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { name: { type: 'string' } },
});

const testPaths = readdirSync(TEST_DIRECTORY)
  .filter(fileName => fileName.endsWith('.test.mjs'))
  .filter(
    fileName =>
      filters.length === 0 || filters.some(filter => fileName.includes(filter)),
  )
  .map(fileName => path.join(TEST_DIRECTORY, fileName));

if (testPaths.length === 0) {
  console.error(`No file in test/e2e matches: ${filters.join(', ')}`);
  process.exit(1);
}

const preview = await startPreview();
const runner = spawn(
  process.execPath,
  [
    '--test',
    '--test-concurrency=2',
    '--test-reporter=spec',
    ...(values.name ? [`--test-name-pattern=${values.name}`] : []),
    ...testPaths,
  ],
  { stdio: 'inherit', env: { ...process.env, PREVIEW_URL: preview.url } },
);
const [exitCode] = await once(runner, 'exit');
await preview.stop();
process.exitCode = exitCode ?? 1;
