// Writes src/api/generated.js from server/openapi.yaml.
// With --check, writes nothing and exits with 1 when that file is stale.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createClient } from '@hey-api/openapi-ts';
import yaml from 'js-yaml';
import prettier from 'prettier';

const CONTRACT_PATH = fileURLToPath(
  new URL('../server/openapi.yaml', import.meta.url),
);
const OUTPUT_PATH = fileURLToPath(
  new URL('../src/api/generated.js', import.meta.url),
);
const HEADER = `// Generated from server/openapi.yaml by \`npm run generate:api\`. Do not edit.
/* eslint-disable no-control-regex */`;

const generateSchemas = async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sowshelf-api-'));
  try {
    await createClient({
      input: CONTRACT_PATH,
      output: { path: outputDirectory, header: HEADER },
      logs: { level: 'silent', file: false },
      plugins: [
        {
          name: 'zod',
          requests: false,
          responses: false,
          dates: { offset: true },
        },
      ],
    });
    // The zod plugin emits no type syntax, so its output is valid JavaScript.
    return await readFile(path.join(outputDirectory, 'zod.gen.ts'), 'utf8');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
};

const generateSource = async () => {
  const contract = yaml.load(await readFile(CONTRACT_PATH, 'utf8'));
  const typedefs = Object.keys(contract.components.schemas).map(
    name => `/** @typedef {z.infer<typeof z${name}>} ${name} */`,
  );
  const source = [
    await generateSchemas(),
    `export const API_LIMITS = ${JSON.stringify(contract['x-limits'])};\n`,
    ...typedefs,
  ].join('\n');
  const prettierOptions = await prettier.resolveConfig(OUTPUT_PATH);
  return prettier.format(source, { ...prettierOptions, filepath: OUTPUT_PATH });
};

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const source = await generateSource();

if (!values.check) {
  await writeFile(OUTPUT_PATH, source);
} else if (source !== (await readFile(OUTPUT_PATH, 'utf8'))) {
  console.error('src/api/generated.js is stale. Run `npm run generate:api`.');
  process.exitCode = 1;
}
