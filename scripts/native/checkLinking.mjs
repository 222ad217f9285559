import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import {
  readJson,
  resolveModule,
  resolvePath,
  runCommand,
} from './project.mjs';

const FIREBASE_CREDENTIAL_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// The command that settings.gradle and the Podfile run.
const runAutolinking = (...commandArguments) =>
  runCommand(process.execPath, [
    resolveModule('expo/bin/autolinking'),
    ...commandArguments,
  ]);

const hasNativeCode = (packageName, platform) =>
  readdirSync(resolvePath('node_modules', packageName)).some(fileName =>
    platform === 'ios'
      ? fileName === 'ios' || fileName.endsWith('.podspec')
      : fileName === 'android',
  );

export const checkAutolinking = platform => {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const { dependencies } = JSON.parse(
    runAutolinking('react-native-config', '--json', '--platform', platform),
  );
  const { modules } = JSON.parse(
    runAutolinking('resolve', '--json', '--platform', expoPlatform),
  );
  const linkedNames = new Set([
    ...Object.keys(dependencies),
    ...modules.map(({ packageName }) => packageName),
  ]);
  const hasFirebaseCredentials = existsSync(
    resolvePath(FIREBASE_CREDENTIAL_PATHS[platform]),
  );

  const nativeNames = Object.keys(readJson('package.json').dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform),
  );
  for (const name of nativeNames) {
    const isExpected =
      hasFirebaseCredentials || !name.startsWith('@react-native-firebase/');
    assert.equal(
      linkedNames.has(name),
      isExpected,
      `${name} must ${isExpected ? '' : 'not '}be linked`,
    );
  }
  return `${linkedNames.size} packages, ${hasFirebaseCredentials ? 'with' : 'without'} Firebase`;
};

export const checkCodegen = (platform, outputDirectory) => {
  runCommand(process.execPath, [
    resolveModule('react-native/scripts/generate-codegen-artifacts.js'),
    ...['--path', resolvePath()],
    ...['--targetPlatform', platform],
    ...['--outputPath', path.join(outputDirectory, `codegen-${platform}`)],
  ]);
};
