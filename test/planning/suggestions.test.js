import { suggestSeason } from '../../src/planning/seasonSuggestions';
import { suggestSowing } from '../../src/planning/suggestions';
import { buildPacket, buildPlan, FROST_DATES, FROST_PACKET } from './builders';

const PEA = buildPacket({
  id: 'pea',
  sowIndoorMonths: [2, 3],
  sowOutdoorMonths: [3, 4, 5, 6],
});

describe('suggestSowing', () => {
  const suggest = (packet, options) =>
    suggestSowing(packet, { settings: FROST_DATES, ...options });

  test.each([
    ['the first window', { today: '2027-01-10' }, '2027-02-01', 'indoor'],
    ['today in a window', { today: '2027-04-10' }, '2027-04-10', 'outdoor'],
    ['outdoors if both fit', { today: '2027-03-05' }, '2027-03-05', 'outdoor'],
    ['next year', { today: '2027-07-01' }, '2028-02-01', 'indoor'],
    [
      'the window of the given method',
      { today: '2027-01-10', method: 'outdoor' },
      '2027-03-01',
      'outdoor',
    ],
    [
      'a date in the given month',
      { today: '2027-01-10', month: '2027-05' },
      '2027-05-01',
      'outdoor',
    ],
    [
      'the next window for a past month',
      { today: '2027-07-10', month: '2027-05', method: 'outdoor' },
      '2028-03-01',
      'outdoor',
    ],
    [
      'the last allowed date for a month beyond 18 months',
      { today: '2027-01-10', month: '2029-03', method: 'outdoor' },
      '2028-07-10',
      'outdoor',
    ],
  ])('suggests %s', (_, options, date, method) => {
    expect(suggest(PEA, options)).toEqual({ date, method });
  });

  test('suggests the first day of a frost window', () => {
    expect(suggest(FROST_PACKET, { today: '2027-01-10' })).toEqual({
      date: '2027-03-17',
      method: 'indoor',
    });
  });

  test('suggests today for a packet without a window', () => {
    expect(suggest(buildPacket(), { today: '2027-01-10' })).toEqual({
      date: '2027-01-10',
      method: 'outdoor',
    });
  });
});

describe('suggestSeason', () => {
  const context = { settings: FROST_DATES, today: '2027-04-10' };

  test.each([
    ['planned', '2027-05-01', false],
    ['planned', '2026-05-01', true],
    ['done', '2027-03-01', false],
    ['done', '2026-05-01', true],
    ['skipped', '2027-04-01', true],
  ])('with a plan %s on %s, isSelected is %s', (status, date, expected) => {
    const plans = [buildPlan({ packetId: 'pea', status, date })];

    expect(suggestSeason([PEA], plans, context)[0].isSelected).toBe(expected);
  });

  const getDates = (packets, today) =>
    suggestSeason(packets, [], { ...context, today }).map(({ date }) => date);

  test('spreads packets over the first Saturdays of their window', () => {
    expect(getDates(Array(5).fill(PEA), '2027-01-10')).toEqual([
      '2027-02-06',
      '2027-02-13',
      '2027-02-20',
      '2027-02-27',
      '2027-02-06',
    ]);
  });

  test('suggests today when the window ends before Saturday', () => {
    expect(getDates([PEA], '2027-06-28')).toEqual(['2027-06-28']);
  });

  test('suggests the first day of a frost window', () => {
    expect(getDates([FROST_PACKET], '2027-01-10')).toEqual(['2027-03-17']);
  });

  test('leaves a packet without a window unselected', () => {
    expect(suggestSeason([buildPacket()], [], context)[0]).toMatchObject({
      hasWindow: false,
      isSelected: false,
    });
  });
});
