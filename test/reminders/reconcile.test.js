import { i18n } from '../../src/i18n';
import { createReminderReconciler } from '../../src/reminders/createReminderReconciler';
import { addDays } from '../../src/utils/dates';
import { createFakeServices } from '../fakes';
import { createFakeClock } from '../fakes/clock';
import { createFakeReminders } from '../fakes/reminders';
import { buildPacket, buildPlan } from '../planning/builders';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const TODAY = '2027-04-10';
const PACKETS_BY_ID = {
  carrot: buildPacket({ variety: 'Nantes' }),
  leek: buildPacket({ id: 'leek', name: 'Leek', status: 'usedUp' }),
};

let clock;
let reminders;
let services;
let reconcileReminders;

const setTime = (time, date = TODAY) => clock.setNow(`${date}T${time}+01:00`);

const reconcile = (plans, reminderTime = '08:00') =>
  reconcileReminders({
    plans,
    packetsById: PACKETS_BY_ID,
    reminderTime,
    t: i18n.getFixedT('en'),
  });

const restartApp = () => {
  reconcileReminders = createReminderReconciler(services);
};

const getPending = field => reminders.getPending().map(item => item[field]);

const getPendingInstants = () =>
  getPending('timestamp').map(timestamp => new Date(timestamp).toISOString());

const buildPlans = (count, getDate, prefix = 'plan') =>
  Array.from({ length: count }, (_, index) =>
    buildPlan({ id: `${prefix}-${index}`, date: getDate(index) }),
  );

beforeEach(() => {
  clock = createFakeClock();
  reminders = createFakeReminders(clock);
  services = createFakeServices({ clock, reminders });
  services.crashReporter.recordError = jest.fn();
  setTime('07:00');
  restartApp();
});

describe('scheduling', () => {
  test('names the packet and method', async () => {
    await reconcile([buildPlan({ quantity: '2 rows' })]);

    expect(reminders.getPending()).toMatchObject([
      {
        date: '2027-04-11',
        time: '08:00',
        title: 'Sow Carrot Nantes outdoors',
        body: 'Planned for today · 2 rows',
      },
    ]);
  });

  test('says when the packet is not in stock', async () => {
    await reconcile([buildPlan({ packetId: 'leek' })]);

    expect(getPending('body')).toEqual(['Planned for today · Not in stock']);
  });

  test.each([
    ['done', [buildPlan({ status: 'done' })]],
    ['skipped', [buildPlan({ status: 'skipped' })]],
    ['deleted', []],
  ])('cancels the reminder of a plan that is %s', async (_, plans) => {
    await reconcile([buildPlan()]);

    await reconcile(plans);

    expect(getPending('id')).toEqual([]);
  });

  test('follows a moved plan without cancelling first', async () => {
    await reconcile([buildPlan()]);

    await reconcile([buildPlan({ date: '2027-05-01' })]);

    expect(getPending('date')).toEqual(['2027-05-01']);
    expect(reminders.calls.map(call => call.name)).not.toContain('cancel');
  });

  test('leaves an unchanged reminder alone', async () => {
    await reconcile([buildPlan()]);
    await reconcile([buildPlan()]);

    expect(reminders.calls).toHaveLength(1);
  });

  test('recreates every trigger at start', async () => {
    await reconcile([buildPlan()]);

    restartApp();
    await reconcile([buildPlan()]);

    expect(reminders.calls.map(call => call.name)).toEqual([
      'schedule',
      'schedule',
    ]);
  });

  test('schedules the later reminders when one fails', async () => {
    const error = new Error('Native failure');
    jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(error);

    await reconcile(buildPlans(2, index => addDays(TODAY, index)));

    expect(getPending('id')).toEqual(['plan-1']);
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  test('keeps the local time across a daylight-saving change', async () => {
    await reconcile(buildPlans(2, index => addDays('2027-10-30', index)));

    expect(getPendingInstants()).toEqual([
      '2027-10-30T07:00:00.000Z',
      '2027-10-31T08:00:00.000Z',
    ]);
  });

  test('keeps the local time after a time-zone change', async () => {
    await reconcile([buildPlan()]);

    services.device.getTimeZone = () => 'America/New_York';
    await reconcile([buildPlan()]);

    expect(getPendingInstants()).toEqual(['2027-04-11T12:00:00.000Z']);
  });
});

describe("today's reminder", () => {
  const plan = buildPlan({ date: TODAY });

  test('stays pending while an inexact alarm is late', async () => {
    await reconcile([plan]);

    setTime('08:20');
    restartApp();
    await reconcile([plan]);

    expect(getPending('id')).toEqual(['plan']);
  });

  test('stays pending when a late alarm crosses midnight', async () => {
    await reconcile([plan], '23:45');

    setTime('00:10', '2027-04-11');
    await reconcile([plan], '23:45');

    expect(getPending('id')).toEqual(['plan']);
  });

  test('stays pending when the reminder time moves into the past', async () => {
    await reconcile([plan], '18:00');

    await reconcile([plan], '06:00');

    expect(getPending('time')).toEqual(['18:00']);
  });

  test('is cancelled when the plan is done before the late alarm', async () => {
    await reconcile([plan]);

    setTime('08:20');
    await reconcile([{ ...plan, status: 'done' }]);

    expect(getPending('id')).toEqual([]);
  });

  test.each([
    ['one plan', [plan]],
    ['a summary', buildPlans(4, () => TODAY)],
  ])('of %s is not repeated at a later reminder time', async (_, plans) => {
    await reconcile(plans);
    setTime('09:00');
    reminders.fireDue();

    restartApp();
    await reconcile(plans, '18:00');

    expect(getPending('id')).toEqual([]);
  });

  test('is not repeated after travelling west', async () => {
    await reconcile([plan]);
    setTime('09:00');
    reminders.fireDue();

    services.device.getTimeZone = () => 'America/New_York';
    await reconcile([plan]);

    expect(getPending('id')).toEqual([]);
  });

  test('leaves no trigger when the plan moves away and back', async () => {
    await reconcile([plan]);
    setTime('09:00');
    reminders.fireDue();

    await reconcile([buildPlan()]);
    await reconcile([plan]);

    expect(getPending('id')).toEqual([]);
  });
});

describe('the limit of 50 pending triggers', () => {
  test.each([
    [3, ['plan-0', 'plan-1', 'plan-2']],
    [4, ['summary:2027-04-10']],
  ])('gives %i plans on one date the reminders %j', async (count, ids) => {
    await reconcile(buildPlans(count, () => TODAY));

    expect(getPending('id')).toEqual(ids);
  });

  test.each([
    [50, 'plan-49'],
    [51, 'notice'],
  ])('gives the last slot of %i dates to %s', async (count, id) => {
    await reconcile(buildPlans(count, index => addDays(TODAY, index)));

    expect(getPending('id')).toHaveLength(50);
    expect(getPending('id').at(-1)).toBe(id);
  });

  test('sends the notice the day before the first omitted date', async () => {
    await reconcile(buildPlans(60, index => addDays(TODAY, index * 7)));

    // The 50th plan is on 18 March 2028.
    expect(reminders.getPending().at(-1)).toMatchObject({
      id: 'notice',
      date: '2028-03-17',
    });
  });

  test('reminds once of each of 200 plans when opened weekly', async () => {
    const getDate = dateIndex => addDays(TODAY, 1 + dateIndex * 2);
    const plans = [
      ...buildPlans(60, () => getDate(89), 'busy'),
      ...buildPlans(140, index => getDate(index % 89)),
    ];
    expect(new Set(plans.map(({ date }) => date)).size).toBe(90);

    for (let weekIndex = 0; weekIndex < 27; weekIndex += 1) {
      restartApp();
      await reconcile(plans);
      clock.advance(WEEK_MS);
      reminders.fireDue();
    }

    const reminderCounts = plans.map(
      plan =>
        reminders.delivered.filter(
          ({ id, date }) =>
            date === plan.date && [plan.id, `summary:${date}`].includes(id),
        ).length,
    );
    expect(reminderCounts).toEqual(Array(200).fill(1));
    expect(reminders.delivered).toHaveLength(141);
    expect(reminders.delivered.at(-1).title).toBe('60 sowings today');
    expect(services.crashReporter.recordError).not.toHaveBeenCalled();
  });
});
