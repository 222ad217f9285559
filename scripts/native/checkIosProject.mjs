import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

import {
  APPLICATION_ID,
  assertContains,
  readJson,
  readText,
  resolvePath,
} from './project.mjs';

const { getPbxproj, unquote } = configPlugins.IOSConfig.XcodeUtils;

const LANGUAGES = ['en', 'nl', 'de', 'fr'];
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readPlist = fileName =>
  plist.default.parse(readText('ios/Sowshelf', fileName));

const assertExists = filePath =>
  assert.ok(existsSync(resolvePath(filePath)), `${filePath} does not exist`);

const checkAsset = name => {
  const directory = `ios/Sowshelf/Images.xcassets/${name}`;
  const { images = [] } = readJson(directory, 'Contents.json');
  images.forEach(({ filename }) => assertExists(`${directory}/${filename}`));
};

const checkInfoPlist = () => {
  const info = readPlist('Info.plist');
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const { UIColorName, UIImageName } = info.UILaunchScreen;

  assert.equal(info.CFBundleDisplayName, 'Sowshelf');
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
  assert.deepEqual(info.UIAppFonts, ['Ionicons.ttf']);
  assert.deepEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    USAGE_DESCRIPTION_KEYS,
  );
  assertContains(
    'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    [`@objc(${scene.UISceneDelegateClassName})`],
  );
  for (const language of LANGUAGES) {
    assertContains(
      `ios/Sowshelf/${language}.lproj/InfoPlist.strings`,
      USAGE_DESCRIPTION_KEYS.map(key => `"${key}" = "Sowshelf`),
    );
  }
  [
    'AppIcon.appiconset',
    `${UIColorName}.colorset`,
    `${UIImageName}.imageset`,
  ].forEach(checkAsset);
};

const checkPrivacyManifest = () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  const linkedTypes = manifest.NSPrivacyCollectedDataTypes.filter(
    entry => entry.NSPrivacyCollectedDataTypeLinked,
  ).map(entry => entry.NSPrivacyCollectedDataType);

  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(linkedTypes, [
    'NSPrivacyCollectedDataTypeEmailAddress',
    'NSPrivacyCollectedDataTypeUserID',
    'NSPrivacyCollectedDataTypePhotosorVideos',
    'NSPrivacyCollectedDataTypeOtherUserContent',
  ]);
};

const checkXcodeProject = () => {
  const project = getPbxproj(resolvePath());
  const { objects } = project.hash.project;
  // The parser stores each object's comment beside it, as a string.
  const getObjects = type =>
    Object.values(objects[type]).filter(value => typeof value === 'object');

  const definedIds = Object.values(objects).flatMap(Object.keys);
  for (const id of project.writeSync().match(/\b[0-9A-F]{24}\b/g)) {
    assert.ok(definedIds.includes(id), `The object ${id} is not defined`);
  }
  // The other references are build products and files from `pod install`.
  getObjects('PBXFileReference')
    .map(reference => unquote(reference.path))
    .filter(filePath => filePath.startsWith('Sowshelf/'))
    .forEach(filePath => assertExists(`ios/${filePath}`));

  const targetSettings = getObjects('XCBuildConfiguration')
    .map(configuration => configuration.buildSettings)
    .filter(settings => settings.INFOPLIST_FILE);
  assert.equal(targetSettings.length, 2, 'Expected Debug and Release');
  for (const settings of targetSettings) {
    assert.equal(unquote(settings.PRODUCT_BUNDLE_IDENTIFIER), APPLICATION_ID);
    assert.equal(settings.MARKETING_VERSION, readJson('package.json').version);
  }
  assertContains('ios/Sowshelf.xcodeproj/project.pbxproj', [
    'PrivacyInfo.xcprivacy in Resources */,',
    'InfoPlist.strings in Resources */,',
    'scripts/checkApiUrl.mjs',
  ]);
};

const checkPodfile = () => {
  assertContains('ios/Podfile', [
    "setup_permissions(['Camera', 'Notifications'])",
    '$RNFirebaseDisableSPM = true',
    'use_frameworks! :linkage => :static',
  ]);
  assert.equal(
    readJson('ios/Podfile.properties.json')['ios.useFrameworks'],
    'static',
  );
};

export const checkIosProject = () => {
  checkInfoPlist();
  checkPrivacyManifest();
  checkXcodeProject();
  checkPodfile();
};
