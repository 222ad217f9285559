import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { i18n } from '../../src/i18n';
import { LANGUAGE_NAMES } from '../../src/i18n/languages';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const OTHER_LANGUAGES = Object.keys(LANGUAGE_NAMES).filter(
  language => language !== 'en',
);

const flattenStrings = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );

const getResources = language =>
  i18n.getResourceBundle(language, 'translation');

const getStrings = language => flattenStrings(getResources(language));

const getPlaceholdersByKey = language =>
  Object.fromEntries(
    getStrings(language).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort(),
    ]),
  );

const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(file => file.endsWith('.js') && !file.includes('locales'))
  .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
  .join('\n');

const findInSource = pattern =>
  [...source.matchAll(new RegExp(pattern, 'g'))].map(match => match[1]);

// A key is a whole literal, or a template whose last segment varies.
const areaPattern = `(?:${Object.keys(getResources('en')).join('|')})`;
const literalKeys = findInSource(`'(${areaPattern}(?:\\.\\w+)+)'`);
const keyPrefixes = findInSource(`\`(${areaPattern}(?:\\.\\w+)*\\.)\\$\\{`);
const definedKeys = getStrings('en').map(([key]) =>
  key.replace(/_(one|other)$/, ''),
);

test.each(OTHER_LANGUAGES)(
  '%s has the keys and placeholders of English',
  language => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);

test('every key in the source is defined', () => {
  expect(literalKeys.filter(key => !definedKeys.includes(key))).toEqual([]);
});

test('every key prefix in the source has keys', () => {
  const emptyPrefixes = keyPrefixes.filter(
    prefix => !definedKeys.some(key => key.startsWith(prefix)),
  );

  expect(emptyPrefixes).toEqual([]);
});

test('every defined key is used', () => {
  const unusedKeys = definedKeys.filter(
    key =>
      !literalKeys.includes(key) &&
      !keyPrefixes.includes(key.replace(/[^.]+$/, '')),
  );

  expect(unusedKeys).toEqual([]);
});

test('French uses the singular for zero', () => {
  expect(i18n.t('common.packetCount', { lng: 'fr', count: 0 })).toBe(
    '0 sachet',
  );
});
