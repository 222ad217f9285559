import { i18n } from '../../src/i18n';
import { createFormatters } from '../../src/i18n/formatters';
import { findSupportedLanguage } from '../../src/i18n/languages';
import { EMPTY_PACKET_FIELDS } from '../../src/utils/packets';

const getFormatters = ({ language = 'en', ...options } = {}) =>
  createFormatters({
    t: i18n.getFixedT(language),
    language,
    country: 'GB',
    uses24HourClock: true,
    units: 'metric',
    ...options,
  });

test.each([
  ['en', 'GB', 'Saturday 17 April'],
  ['en', 'US', 'Saturday, April 17'],
  ['nl', 'NL', 'zaterdag 17 april'],
  ['de', 'DE', 'Samstag, 17. April'],
  ['fr', 'FR', 'samedi 17 avril'],
])('formats a date in %s-%s', (language, country, expected) => {
  const { formatDate } = getFormatters({ language, country });

  expect(formatDate('2027-04-17', 'weekday')).toBe(expected);
});

test('formats a time for a 12-hour clock', () => {
  const { formatTime } = getFormatters({ uses24HourClock: false });

  expect(formatTime('18:30')).toBe('6:30 PM');
});

test('formats a length with a decimal comma in German', () => {
  expect(getFormatters({ language: 'de' }).formatLength(13)).toBe('1,3 cm');
});

test('formats split windows as ranges', () => {
  expect(getFormatters().formatMonthRanges([3, 4, 5, 9])).toBe('Mar–May, Sep');
});

test('describes a window for a screen reader', () => {
  const packet = { ...EMPTY_PACKET_FIELDS, sowOutdoorMonths: [3, 4, 5, 6] };

  expect(getFormatters().describeWindows(packet)).toBe(
    'Sow outdoors March to June',
  );
});

test.each([
  [['fy-NL', 'nl-NL', 'en-GB'], 'nl'],
  [['es-ES'], 'en'],
])('picks for the device languages %p the language %s', (tags, expected) => {
  expect(findSupportedLanguage(tags)).toBe(expected);
});
