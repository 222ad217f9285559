import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH } from '../../dev/expoCli.js';
import { readJson, resolvePath, runCommand } from './project.mjs';

export const MAX_ANDROID_BYTECODE_BYTES = 6_000_000;
const HOST = `${process.platform}-${process.arch}`;
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
// Matched against paths relative to the project directory.
const FORBIDDEN_MODULES = {
  'development code': /^(bench|dev|server|test)\//,
  'browser code': /node_modules\/(react-dom|react-native-web|tesseract\.js)\//,
  'an unused moment locale':
    /node_modules\/moment\/(.*locales|(dist\/)?locale\/(?!(en-gb|nl|de|fr)\.js))/,
  'an unused icon set':
    /node_modules\/(@iconify|@expo\/vector-icons|@react-native-vector-icons\/(?!common\/|ionicons\/))/,
};

const checkModules = sourceMapPath => {
  const modulePaths = readJson(sourceMapPath).sources.map(source =>
    source.replace(/^\//, ''),
  );
  assert.ok(
    modulePaths.includes('src/services/index.js'),
    'The bundle lacks src/services/index.js',
  );
  for (const [description, pattern] of Object.entries(FORBIDDEN_MODULES)) {
    const matches = modulePaths.filter(modulePath => pattern.test(modulePath));
    assert.ok(
      matches.length === 0,
      `The bundle contains ${description}: ${matches[0]} (${matches.length} modules)`,
    );
  }
};

const compileBytecode = (hermescPath, bundlePath) => {
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of a Gradle release build. The source map takes the debug
  // information out of the bytecode.
  runCommand(resolvePath('node_modules/hermes-compiler/hermesc', hermescPath), [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return statSync(bytecodePath).size;
};

/**
 * Builds the release bundle, checks its modules, and returns the byte count of
 * its bytecode, or null on a host for which hermesc has no binary.
 */
export const buildBytecode = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    ...[EXPO_CLI_PATH, 'export:embed', '--platform', platform],
    ...['--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);
  checkModules(sourceMapPath);

  return HERMESC_PATHS[HOST]
    ? compileBytecode(HERMESC_PATHS[HOST], bundlePath)
    : null;
};

export const checkBundle = (platform, outputDirectory) => {
  const byteCount = buildBytecode(platform, outputDirectory);
  if (byteCount === null) {
    return `not compiled, since hermesc has no binary for ${HOST}`;
  }
  assert.ok(
    platform !== 'android' || byteCount <= MAX_ANDROID_BYTECODE_BYTES,
    `The bytecode has ${byteCount} bytes, over the limit of ${MAX_ANDROID_BYTECODE_BYTES}`,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`;
};
