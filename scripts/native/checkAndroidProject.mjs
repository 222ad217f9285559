import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import {
  APPLICATION_ID,
  assertContains,
  readJson,
  readText,
  resolvePath,
} from './project.mjs';

const { AndroidConfig, XML } = configPlugins;

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const REQUESTED_PERMISSIONS = ['CAMERA', 'INTERNET', 'POST_NOTIFICATIONS'];
const REMOVED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const checkManifest = async () => {
  const { manifest } = await XML.parseXMLAsync(readText(MANIFEST_PATH));
  const getPermissions = mergeRule =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(getPermissions(undefined), REQUESTED_PERMISSIONS);
  assert.deepEqual(getPermissions('remove'), REMOVED_PERMISSIONS);
  const [application] = manifest.application;
  for (const name of ['android:allowBackup', 'android:usesCleartextTraffic']) {
    assert.equal(application.$[name], 'false', `${name} must be "false"`);
  }
};

const checkResources = async () => {
  const definedResources = new Set();
  const sources = [readText(MANIFEST_PATH)];
  const filePaths = readdirSync(resolvePath(RESOURCE_DIRECTORY), {
    recursive: true,
  }).filter(filePath => filePath.endsWith('.xml'));

  for (const filePath of filePaths) {
    const source = readText(RESOURCE_DIRECTORY, filePath);
    const { resources = {} } = await XML.parseXMLAsync(source);
    const { dir, name } = path.parse(filePath);
    sources.push(source);
    definedResources.add(`@${dir.split('-')[0]}/${name}`);
    for (const type of ['color', 'string', 'style']) {
      resources[type]?.forEach(({ $ }) =>
        definedResources.add(`@${type}/${$.name}`),
      );
    }
  }

  const references = [
    // Named in src/services/reminders.js.
    '@drawable/ic_notification',
    ...sources.join().match(/@(color|drawable|mipmap|string|style)\/\w+/g),
  ];
  for (const reference of references) {
    // AppCompat defines the abc_ resources.
    assert.ok(
      definedResources.has(reference) || reference.includes('/abc_'),
      `The resource ${reference} is not defined`,
    );
  }
};

const checkGradle = async () => {
  const { android: firebaseVersions } = readJson(
    'node_modules/@react-native-firebase/app/package.json',
  ).sdkVersions;

  assert.equal(
    await AndroidConfig.Package.getApplicationIdAsync(resolvePath()),
    APPLICATION_ID,
  );
  assertContains('android/build.gradle', [
    `google-services:${firebaseVersions.gmsGoogleServicesGradle}'`,
    `crashlytics-gradle:${firebaseVersions.firebaseCrashlyticsGradle}'`,
    '@notifee/react-native/android/libs',
  ]);
  assertContains('android/app/build.gradle', [
    `versionName "${readJson('package.json').version}"`,
    'signingConfig signingConfigs.release',
    'scripts/checkApiUrl.mjs',
  ]);
  assertContains('android/gradle.properties', [
    'AsyncStorage_db_size_in_MB=200',
    'expo.camera.barcode-scanner-enabled=false',
  ]);
};

export const checkAndroidProject = async () => {
  await checkManifest();
  await checkResources();
  await checkGradle();
};
