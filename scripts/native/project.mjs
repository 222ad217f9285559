import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from '../../dev/expoCli.js';

export const APPLICATION_ID = 'app.sowshelf';

export const resolveModule = createRequire(import.meta.url).resolve;

export const resolvePath = (...segments) =>
  path.resolve(PROJECT_DIRECTORY, ...segments);

export const readText = (...segments) =>
  readFileSync(resolvePath(...segments), 'utf8');

export const readJson = (...segments) => JSON.parse(readText(...segments));

export const assertContains = (filePath, expectedTexts) => {
  const source = readText(filePath);
  for (const text of expectedTexts) {
    assert.ok(source.includes(text), `${filePath} must contain ${text}`);
  }
};

/** Returns the command's output; throws with its stderr when it fails. */
export const runCommand = (executable, commandArguments, environment) =>
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
