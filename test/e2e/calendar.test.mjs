import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import ICAL from 'ical.js';
import { setUpHarness, waitUntil } from './harness/index.mjs';

const harness = setUpHarness();

const CARROT = { name: 'Carrot', sowOutdoorMonths: [3, 4, 5, 6] };
const CARROT_PLAN = { date: '2027-03-16', method: 'outdoor' };

const press = (scope, name, role = 'button') =>
  scope.getByRole(role, { name }).click();

const openCalendar = async ({ packets = [CARROT], plans, ...options } = {}) => {
  const account =
    options.account ?? (await harness.createAccount({ packets, plans }));
  const device = await harness.openDevice({
    account,
    date: '2027-03-15',
    ...options,
  });
  const { page } = device;
  await press(page, 'Calendar', 'tab');
  return { account, device, page, sheet: page.getByRole('dialog') };
};

const startCarrotPlan = async ({ page, sheet }, dayName) => {
  await press(page, dayName);
  await press(sheet, 'Choose a packet');
  await press(sheet, /Carrot/);
};

const waitForPlanDates = (account, dates) =>
  waitUntil(async () => {
    const { plans } = await account.fetchRows();
    return String(plans.map(({ date }) => date).sort()) === String(dates);
  });

const waitForReminder = async page => {
  await page.clock.setSystemTime('2027-03-16T08:00:00Z');
  const reminder = page
    .getByRole('log')
    .getByRole('button', { name: /Sow Carrot outdoors/ });
  await reminder.waitFor();
  return reminder;
};

test('a due reminder appears and opens its plan', async () => {
  const calendar = await openCalendar();
  const { account, page, sheet } = calendar;
  await startCarrotPlan(calendar, 'Tomorrow, Tuesday 16 March');
  await press(sheet, 'Save plan');
  await waitForPlanDates(account, ['2027-03-16']);

  await (await waitForReminder(page)).click();
  await press(sheet, 'Mark done');

  await waitUntil(
    async () => (await account.fetchRows()).plans[0].status === 'done',
  );
});

test('a plan made on another device reminds on this one', async () => {
  const first = await openCalendar();
  const second = await openCalendar({ account: first.account });
  await startCarrotPlan(first, 'Tomorrow, Tuesday 16 March');
  await press(first.sheet, 'Save plan');
  await waitForPlanDates(first.account, ['2027-03-16']);

  await second.device.returnToForeground();
  await second.page.getByText('1 sowing in March').waitFor();

  assert.ok(await (await waitForReminder(second.page)).isVisible());
});

test('a succession is saved and its later sowings move together', async () => {
  const calendar = await openCalendar({
    packets: [{ ...CARROT, sowOutdoorMonths: [3] }],
  });
  const { account, page, sheet } = calendar;
  await startCarrotPlan(calendar, 'Today, Monday 15 March');
  await press(sheet, 'Repeat, Never');
  await press(sheet, 'Every week', 'radio');
  await press(sheet, 'Save plan');
  await waitForPlanDates(account, ['2027-03-15', '2027-03-22', '2027-03-29']);

  await press(page, /^Carrot, Monday 22 March/);
  await press(sheet, 'Move or edit');
  await press(sheet, /^Date,/);
  await sheet.getByLabel('Date', { exact: true }).fill('2027-03-24');
  await press(sheet, 'Save plan');
  await press(sheet, /This and later ones/);

  await waitForPlanDates(account, ['2027-03-15', '2027-03-24', '2027-03-31']);
});

test('Undo restores a deleted plan on the server under a new id', async () => {
  const { account, page, sheet } = await openCalendar({ plans: [CARROT_PLAN] });
  await press(page, /^Carrot, Tomorrow/);
  await press(sheet, 'Delete');
  await waitForPlanDates(account, []);

  await press(page, 'Undo');

  await waitForPlanDates(account, ['2027-03-16']);
  const { plans } = await account.fetchRows();
  assert.notEqual(plans[0].id, account.plans[0].id);
});

test('the sheet closes when another device deletes its plan', async () => {
  const { account, device, page, sheet } = await openCalendar({
    plans: [CARROT_PLAN],
  });
  await press(page, /^Carrot, Tomorrow/);
  await sheet.waitFor();

  await account.request(`/packets/${account.packets[0].id}`, {
    method: 'DELETE',
  });
  await device.returnToForeground();

  await sheet.waitFor({ state: 'hidden' });
  await press(page, 'Wednesday 17 March');
  await sheet.getByText('Sow on Wednesday 17 March').waitFor();
});

test('a swipe down closes the sheet', async () => {
  const { page, sheet } = await openCalendar();
  await press(page, 'Wednesday 17 March');
  const title = sheet.getByRole('heading');
  await title.hover();
  const { x, y } = await title.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [{ x, y }]);
  for (const distance of [30, 80, 160, 240]) {
    await sendTouch('touchMove', [{ x, y: y + distance }]);
  }
  await sendTouch('touchEnd', []);

  await sheet.waitFor({ state: 'hidden' });
});

test('Plan my season saves a date for each packet', async () => {
  const { account, page } = await openCalendar({
    packets: [CARROT, { name: 'Bean', sowOutdoorMonths: [5, 6] }],
  });

  await press(page, 'Plan my season');
  await press(page, 'Save 2 sowings');

  await waitForPlanDates(account, ['2027-03-20', '2027-05-01']);
});

test('the shared file keeps the date west of UTC', async () => {
  const { device, page } = await openCalendar({
    plans: [CARROT_PLAN],
    timeZone: 'Pacific/Honolulu',
  });

  const { text } = await device.readSharedFile(
    page.getByRole('button', { name: 'Share plans as a calendar file' }),
  );

  const event = new ICAL.Event(
    new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent'),
  );
  assert.equal(event.summary, 'Sow Carrot outdoors');
  assert.equal(event.startDate.toString(), '2027-03-16');
});

describe('with 1,000 packets', () => {
  const packets = Array.from({ length: 1000 }, (_, index) => ({
    ...CARROT,
    variety: `No. ${index}`,
  }));

  const countSeasonRows = async page => {
    const rows = page.getByRole('button', { name: /^Carrot No\. \d+\. Sow/ });
    await rows.first().waitFor();
    return rows.count();
  };

  test('the season list renders only its visible part', async () => {
    const { page } = await openCalendar({ packets });

    await press(page, 'Season', 'radio');

    assert.ok((await countSeasonRows(page)) < 40);
  });

  test('the season list stays virtualized after planning them all', async () => {
    const { page } = await openCalendar({ packets });
    await press(page, 'Season', 'radio');

    await press(page, 'Plan my season');
    await press(page, 'Save 1000 sowings');

    assert.ok((await countSeasonRows(page)) < 40);
  });
});
