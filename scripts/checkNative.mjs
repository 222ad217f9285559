// Checks the Android and iOS builds as far as possible without their SDKs.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject.mjs';
import { checkBundle } from './native/checkBundle.mjs';
import { checkIosProject } from './native/checkIosProject.mjs';
import { checkAutolinking, checkCodegen } from './native/checkLinking.mjs';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sowshelf-native-'));

const checks = [
  ['android project', checkAndroidProject],
  ['ios project', checkIosProject],
  ...['android', 'ios'].flatMap(platform => [
    [`${platform} autolinking`, () => checkAutolinking(platform)],
    [`${platform} codegen`, () => checkCodegen(platform, outputDirectory)],
    [`${platform} bundle`, () => checkBundle(platform, outputDirectory)],
  ]),
];

for (const [name, runCheck] of checks) {
  try {
    const summary = await runCheck();
    console.log(`ok     ${name}${summary ? `: ${summary}` : ''}`);
  } catch (error) {
    console.error(`FAILED ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}

rmSync(outputDirectory, { recursive: true });
