const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TOOLING_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|bench)/',
  message: 'App code must not import dev/, test/ or bench/.',
};
const SERVICE_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?services(/|$)',
  message: 'Only index.js imports src/services/; use the injected services.',
};
const SCREEN_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?screens/',
  message: 'Only src/navigation/ imports screens.',
};
const UI_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(components|hooks|context|navigation)/',
  message: 'The store, the API client and sync must not import the UI.',
};
const STATEFUL_IMPORTS = {
  regex: '^(react|react-native.*|expo.*|\\.{1,2}/(.*/)?(store|sync)(/.*)?)$',
  message: 'Pure modules must not import React, React Native or the store.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const APP_PATTERNS = [TOOLING_IMPORTS, SERVICE_IMPORTS];

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'screenshots/', '.expo/'] },
  ...reactNativeConfig,
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  restrictImports(['index.js', 'src/services/**'], [TOOLING_IMPORTS]),
  restrictImports(['App.js', 'src/{navigation,screens}/**'], APP_PATTERNS),
  restrictImports(
    ['src/{components,context,hooks,i18n,reminders,theme}/**'],
    [...APP_PATTERNS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['src/{api,store,sync}/**'],
    [...APP_PATTERNS, SCREEN_IMPORTS, UI_IMPORTS],
  ),
  restrictImports(
    ['src/{crops,parser,planning,spreadsheet,utils}/**'],
    [...APP_PATTERNS, SCREEN_IMPORTS, UI_IMPORTS, STATEFUL_IMPORTS],
  ),
  {
    files: ['App.js', 'index.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'react-native/no-color-literals': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'App code must not test for the web platform.',
        },
      ],
    },
  },
  {
    files: ['**/*.web.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Pass a stand-in from dev/ instead.' },
      ],
    },
  },
  {
    files: ['**/*.mjs'],
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  },
  {
    files: ['*.config.js', '{bench,dev,scripts,test}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
];
