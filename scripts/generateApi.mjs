// Writes src/api/generated.js and generatedLimits.js from server/openapi.yaml.
// With --check, writes nothing and exits with 1 when one of them is stale.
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
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../src/api', import.meta.url));
const NOTICE =
  '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.';
const HEADER = `${NOTICE}\n/* eslint-disable no-control-regex */`;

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

// The limits have their own file, so that sync starts without loading zod.
const generateSources = async () => {
  const contract = yaml.load(await readFile(CONTRACT_PATH, 'utf8'));
  const typedefs = Object.keys(contract.components.schemas).map(
    name => `/** @typedef {z.infer<typeof z${name}>} ${name} */`,
  );
  const limits = JSON.stringify(contract['x-limits']);
  return {
    'generated.js': [await generateSchemas(), ...typedefs].join('\n'),
    'generatedLimits.js': `${NOTICE}\n\nexport const API_LIMITS = ${limits};`,
  };
};

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

for (const [fileName, rawSource] of Object.entries(await generateSources())) {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  const prettierOptions = await prettier.resolveConfig(filepath);
  const source = await prettier.format(rawSource, {
    ...prettierOptions,
    filepath,
  });
  if (!values.check) {
    await writeFile(filepath, source);
  } else if (source !== (await readFile(filepath, 'utf8'))) {
    console.error(
      `src/api/${fileName} is stale. Run \`npm run generate:api\`.`,
    );
    process.exitCode = 1;
  }
}
