import {
  buildSowingRows,
  findNextSowingMonth,
  findWindowPlans,
} from '../../src/planning/monthSowings';
import { ALL_MONTHS } from '../../src/utils/months';
import { buildPacket } from '../planning/builders';

const OCTOBER_TO_MAY = [10, 11, 12, 1, 2, 3, 4, 5];

const buildOutdoorPacket = (id, sowOutdoorMonths, fields) =>
  buildPacket({ id, sowOutdoorMonths, ...fields });

const getKeys = (packets, month) =>
  buildSowingRows(packets, month).map(({ key }) => key);

describe('buildSowingRows', () => {
  test('lists a packet under each method that is open', () => {
    const packet = buildOutdoorPacket('pea', [3], { sowIndoorMonths: [2, 3] });

    expect(getKeys([packet], 3)).toEqual([
      'indoor',
      'indoor:pea',
      'outdoor',
      'outdoor:pea',
    ]);
  });

  test('puts the windows that close soonest first', () => {
    const packets = [
      buildOutdoorPacket('always', ALL_MONTHS),
      buildOutdoorPacket('june', [4, 5, 6]),
      buildOutdoorPacket('april', [3, 4, 9]),
    ];

    expect(getKeys(packets, 4)).toEqual([
      'outdoor',
      'outdoor:april',
      'outdoor:june',
      'outdoor:always',
    ]);
  });

  test.each([
    [OCTOBER_TO_MAY, 5],
    [[11, 12], 12],
    [ALL_MONTHS, null],
  ])('in December, the window %j ends in month %p', (months, endMonth) => {
    const [, row] = buildSowingRows([buildOutdoorPacket('bean', months)], 12);

    expect(row.endMonth).toBe(endMonth);
  });
});

describe('findNextSowingMonth', () => {
  test('looks past the end of the year', () => {
    const pea = buildOutdoorPacket('pea', [2, 3]);

    expect(findNextSowingMonth([pea], 11)).toEqual({
      monthOffset: 3,
      packets: [pea],
    });
  });

  test('ignores used-up packets', () => {
    const pea = buildOutdoorPacket('pea', [2], { status: 'usedUp' });

    expect(findNextSowingMonth([pea], 11)).toBeNull();
  });
});

describe('findWindowPlans', () => {
  const findPlans = (months, plans) =>
    findWindowPlans(buildOutdoorPacket('bean', months), plans, {
      method: 'outdoor',
      settings: { lastFrostDate: null, firstFrostDate: null },
      yearMonth: '2027-04',
    });
  const buildPlan = (date, status, method = 'outdoor') => ({
    date,
    status,
    method,
  });

  test('finds the latest sowing and the first plan of a series', () => {
    const plans = [
      buildPlan('2026-11-01', 'done'),
      buildPlan('2026-12-01', 'done'),
      buildPlan('2027-04-20', 'planned'),
      buildPlan('2027-05-31', 'planned'),
    ];

    expect(findPlans(OCTOBER_TO_MAY, plans)).toEqual({
      sownPlan: plans[1],
      plannedPlan: plans[2],
    });
  });

  test.each([
    ['last season', buildPlan('2026-04-10', 'done')],
    ['next season', buildPlan('2027-10-10', 'planned')],
    ['a skipped sowing', buildPlan('2027-04-10', 'skipped')],
  ])('ignores %s', (_description, plan) => {
    expect(findPlans(OCTOBER_TO_MAY, [plan])).toEqual({});
  });

  test('falls back on a plan of the other method', () => {
    const plan = buildPlan('2027-04-02', 'done', 'indoor');

    expect(findPlans([3, 4], [plan])).toEqual({ sownPlan: plan });
  });

  test('counts only the shown month of an all-year window', () => {
    expect(findPlans(ALL_MONTHS, [buildPlan('2027-03-31', 'done')])).toEqual(
      {},
    );
  });
});
