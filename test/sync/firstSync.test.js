import { API_LIMITS } from '../../src/api/generatedLimits';
import {
  createPackets,
  createPlans,
  selectAllPlans,
  selectIsAwaitingFirstSync,
  selectPacketCount,
  selectSettings,
  updatePacket,
  updateSettings,
} from '../../src/store';
import { createPhoneServices } from './support/app';
import { createEmail } from './support/server';
import { setUpApps } from './support/setUpApps';

const {
  server,
  openApp,
  signIn,
  openSyncedApp,
  openAppWithPacket,
  restartApp,
} = setUpApps();

const signInFromUs = async email => {
  const services = createPhoneServices();
  services.device.getCountry = () => 'US';
  const app = await openApp(services);
  await signIn(app, email);
  return app;
};

test('the first sync is awaited until a pull completes', async () => {
  const app = await signInFromUs(createEmail());
  expect(app.select(selectIsAwaitingFirstSync)).toBe(true);

  await app.sync();

  expect(app.select(selectIsAwaitingFirstSync)).toBe(false);
});

test('a new account gets the default settings of the device', async () => {
  const email = createEmail();
  const app = await signInFromUs(email);

  await app.sync();

  expect((await server.readRows(email)).settings.units).toBe('imperial');
});

test('a second device keeps the settings of the account', async () => {
  const { email } = await openSyncedApp();
  const app = await signInFromUs(email);

  await app.sync();

  expect(app.select(selectSettings).units).toBe('metric');
});

test('a setting edited before the first pull replaces only that one', async () => {
  const { email } = await openSyncedApp();
  const app = await signInFromUs(email);
  app.dispatch(updateSettings({ reminderTime: '06:30' }));

  await app.sync();

  expect(app.select(selectSettings)).toMatchObject({
    units: 'metric',
    reminderTime: '06:30',
  });
});

test('a row whose stored value is gone is pulled again', async () => {
  const { app, packetId } = await openAppWithPacket();
  await app.store.flush();
  const { entries } = app.services.keyValueStorage;
  entries.set(
    [...entries.keys()].find(key => key.endsWith(packetId)),
    undefined,
  );
  const restarted = await restartApp(app);

  await restarted.sync();

  expect(restarted.select(selectPacketCount)).toBe(1);
});

describe('when a plan arrives a page before its packet', () => {
  let email;

  beforeAll(async () => {
    const { app, packetId } = await openAppWithPacket();
    app.dispatch(createPlans([{ packetId, date: '2027-04-01' }]));
    await app.sync();
    const fillers = Array(API_LIMITS.pageRowCount).fill({ name: 'Radish' });
    app.dispatch(createPackets(fillers));
    await app.sync();
    await app.dispatch(updatePacket(packetId, { notes: 'Soak first' }));
    await app.sync();
    email = app.email;
  });

  const interruptFirstSync = async () => {
    const app = await signInFromUs(email);
    app.proxy.labels.length = 0;
    app.proxy.interceptor = forward =>
      app.proxy.labels.length === 1 ? forward() : null;
    await app.sync();
    return app;
  };

  test('the plan is kept', async () => {
    const app = await openSyncedApp(email);

    expect(app.select(selectPacketCount)).toBe(API_LIMITS.pageRowCount + 1);
    expect(app.select(selectAllPlans)).toHaveLength(1);
  });

  test('the plan is not shown before its packet', async () => {
    const app = await interruptFirstSync();

    expect(app.select(selectPacketCount)).toBeGreaterThan(0);
    expect(app.select(selectAllPlans)).toEqual([]);
  });

  test('an interrupted pull fetches the plan again', async () => {
    const app = await restartApp(await interruptFirstSync());

    await app.sync();

    expect(app.select(selectAllPlans)).toHaveLength(1);
  });
});
