import { parseBack } from './parseText';

const listWindows = text => parseBack(text).frostWindows.map(Object.values);

test.each([
  [
    'Start indoors 6–8 weeks before last frost',
    [['indoor', 'lastFrost', -8, -6]],
  ],
  [
    'Start indoors six to eight weeks prior to your average last frost date',
    [['indoor', 'lastFrost', -8, -6]],
  ],
  [
    'Start indoors 2 months before the last frost',
    [['indoor', 'lastFrost', -9, -9]],
  ],
  ['Sow after danger of frost', [['outdoor', 'lastFrost', 0, 4]]],
  [
    'Sow in spring, once all risk of frost has passed',
    [['outdoor', 'lastFrost', 0, 4]],
  ],
  ['After last frost, sow in full sun', [['outdoor', 'lastFrost', 0, 4]]],
  [
    'Sow 2 weeks before to 3 weeks after the last frost',
    [['outdoor', 'lastFrost', -2, 3]],
  ],
  [
    'Sow 10-12 weeks before first fall frost',
    [['outdoor', 'firstFrost', -12, -10]],
  ],
  [
    'Sow indoors 6 weeks before transplanting',
    [['indoor', 'lastFrost', -6, -6]],
  ],
  [
    'Start indoors 4 weeks before planting outdoors',
    [['indoor', 'lastFrost', -4, -4]],
  ],
  [
    'Sow indoors 6 weeks before transplanting. Transplant 1-2 weeks after last frost.',
    [['indoor', 'lastFrost', -5, -4]],
  ],
  [
    'Start indoors 6 weeks before last frost and plant outdoors after last frost',
    [['indoor', 'lastFrost', -6, -6]],
  ],
  [
    'Start seeds 4 to 6 weeks before the last frost',
    [['indoor', 'lastFrost', -6, -4]],
  ],
  [
    'Start indoors in a warm, well-lit area 6 weeks before planting outdoors',
    [['indoor', 'lastFrost', -6, -6]],
  ],
  [
    'When to sow outside: Recommended. 1 to 2 weeks after your last frost date',
    [['outdoor', 'lastFrost', 1, 2]],
  ],
  ['Buiten zaaien na de laatste nachtvorst', [['outdoor', 'lastFrost', 0, 4]]],
  [
    '4 Wochen vor dem letzten Frost vorziehen',
    [['indoor', 'lastFrost', -4, -4]],
  ],
  [
    'Semez en place lorsque tout risque de gel est écarté',
    [['outdoor', 'lastFrost', 0, 4]],
  ],
  ['Sow outdoors in May, after the last frost', []],
  ['Harvest before the first frost', []],
  ['Sow thinly. Tastes sweeter after frost.', []],
  [
    'Sow after danger of frost, or start indoors 4 weeks earlier',
    [
      ['indoor', 'lastFrost', -4, -4],
      ['outdoor', 'lastFrost', 0, 4],
    ],
  ],
  [
    'When to start inside: Recommended. 8 to 10 wks. before last frost',
    [['indoor', 'lastFrost', -10, -8]],
  ],
  [
    'Start transplants indoors 4-6 weeks before last frost',
    [['indoor', 'lastFrost', -6, -4]],
  ],
  [
    'Wait until all danger of frost has passed, then sow',
    [['outdoor', 'lastFrost', 0, 4]],
  ],
  [
    'Semis intérieur : 4 à 6 sem. avant le dernier gel',
    [['indoor', 'lastFrost', -6, -4]],
  ],
  ['Sow in April, or 4 weeks earlier under glass', []],
  ['Sow after last frost through July', []],
])('reads the frost windows of %j', (text, expected) => {
  expect(listWindows(text)).toEqual(expected);
});

test.each([
  ['04-15', [2, 3]],
  ['05-15', [3, 4]],
  [null, []],
])('derives months from a last frost on %s', (lastFrostDate, expected) => {
  const fields = parseBack('Start indoors 6-8 weeks before last frost', {
    lastFrostDate,
  });

  expect(fields.sowIndoorMonths).toEqual(expected);
});

test('keeps the frost window when no frost date is set', () => {
  expect(parseBack('Sow after danger of frost', {}).frostWindows).toHaveLength(
    1,
  );
});

test('counts back from the printed transplant months', () => {
  const fields = parseBack(
    'Sow indoors 6-8 weeks before transplanting. Transplant in June.',
  );

  expect(fields).toMatchObject({ sowIndoorMonths: [4, 5], frostWindows: [] });
});

test('reads spring as September to November in the southern hemisphere', () => {
  const fields = parseBack('Sow in spring', { lastFrostDate: '09-20' });

  expect(fields.sowOutdoorMonths).toEqual([9, 10, 11]);
});

test('leaves printed months unshifted in the southern hemisphere', () => {
  const fields = parseBack('Sow March to May', { lastFrostDate: '09-20' });

  expect(fields.sowOutdoorMonths).toEqual([3, 4, 5]);
});
