import assert from 'node:assert/strict';

import {
  selectSessionStatus,
  selectSyncStatus,
  syncBeforeSignOut,
} from '../../../src/store';
import { SETTINGS_ID } from '../../../src/store/rowTypes';
import {
  dropRequest,
  dropResponse,
  passThrough,
  respondWith,
  runBeforeResponse,
} from '../support/faultProxy';
import { TOKEN_EXPIRY_MS, createEmail } from '../support/server';
import { createDevice } from './device';
import { createHistory } from './history';
import { getRows, performUserAction } from './userActions';

const DAY_MS = 24 * 60 * 60 * 1000;
const STEP_DURATION_MS = 1000;

const createInterceptor = (world, device, fault) =>
  ({
    none: passThrough,
    dropRequest,
    dropResponse,
    duplicate: forward => forward().then(forward),
    delay: forward => {
      world.delayedRequests.push(forward);
      return null;
    },
    refuse: respondWith(fault.status),
    failAfterCommit: forward => forward().then(respondWith(502)),
    actInFlight: runBeforeResponse(() =>
      performUserAction(world.history, device, fault.action),
    ),
  })[fault.kind];

const syncWithFaults = async (world, device, faults) => {
  const { app, process } = device;
  const remainingFaults = [...faults];
  const interceptions = [];
  app.proxy.interceptor = forward => {
    const fault = remainingFaults.shift() ?? { kind: 'none' };
    interceptions.push(createInterceptor(world, device, fault)(forward));
    return interceptions.at(-1);
  };
  const isFinished = await process.finishes(app.sync().then(app.store.flush));
  app.proxy.interceptor = isFinished ? passThrough : dropRequest;
  await Promise.all(interceptions);
};

const runDeviceStep = async (world, device, step) => {
  if (step.kind === 'sync') {
    await syncWithFaults(world, device, step.faults);
  } else if (step.kind === 'setClockOffset') {
    device.clockOffsetMs = step.dayCount * DAY_MS;
  } else if (step.kind === 'crash') {
    device.process.crashAfter(step.keyCount);
    await runDeviceStep(world, device, step.during);
    await device.restart();
  } else {
    await performUserAction(world.history, device, step);
  }
};

const deliverDelayedRequests = async world => {
  for (const forward of world.delayedRequests.splice(0)) {
    await forward();
  }
};

const runStep = async (world, step) => {
  world.time += STEP_DURATION_MS;
  if (step.kind === 'expireTokens') {
    world.time += TOKEN_EXPIRY_MS;
    await world.server.advanceClock(TOKEN_EXPIRY_MS);
  } else if (step.kind === 'deliverDelayedRequests') {
    await deliverDelayedRequests(world);
  } else {
    const device = world.devices[step.deviceIndex];
    await runDeviceStep(world, device, step.deviceStep);
    world.history.assertDeviceRows(device, getRows(device.app));
  }
};

const syncAllDevices = async ({ devices }) => {
  for (const { app } of devices) {
    await app.dispatch(syncBeforeSignOut());
    await app.store.flush();
  }
};

const indexById = rows => Object.fromEntries(rows.map(row => [row.id, row]));

const assertConvergence = async ({ server, email, devices, history }) => {
  const fetchAsUser = await server.createFetch(email);
  const page = await (await fetchAsUser('/sync')).json();
  const serverRows = {
    packet: indexById(page.packets),
    plan: indexById(page.plans),
    settings: { [SETTINGS_ID]: page.settings },
  };
  history.assertFinalRows(serverRows);

  const photoKeys = page.packets.map(row => row.frontPhotoKey).filter(Boolean);
  for (const photoKey of photoKeys) {
    const response = await fetchAsUser(`/media/${photoKey}`);
    await response.arrayBuffer();
    assert.equal(response.status, 200, 'A photo never reached the server.');
  }

  for (const device of devices) {
    expect(getRows(device.app)).toEqual(serverRows);
    await device.restart();
    const { select, services } = device.app;
    expect(getRows(device.app)).toEqual(serverRows);
    expect(select(selectSessionStatus)).toBe('signedIn');
    expect(select(selectSyncStatus).pendingChangeCount).toBe(0);
    expect(services.crashReporter.recordedErrors).toEqual([]);
    expect(photoKeys).toEqual(
      expect.arrayContaining(await services.photoFiles.listPhotos()),
    );
  }
};

/** Runs a generated scenario on a new account, and throws if a property fails. */
export const runScenario = async (server, { clockOffsetDays, steps }) => {
  const world = {
    server,
    email: createEmail(),
    time: await server.advanceClock(0),
    history: createHistory(),
    devices: [],
    delayedRequests: [],
  };
  try {
    for (const dayCount of clockOffsetDays) {
      const device = await createDevice(server, world.email, () => world.time);
      device.clockOffsetMs = dayCount * DAY_MS;
      world.devices.push(device);
    }
    // A shared packet and plan let devices conflict from the first step.
    for (const action of [
      { kind: 'createPacket', hasPhoto: false },
      { kind: 'createPlan', rowIndex: 0 },
    ]) {
      await performUserAction(world.history, world.devices[0], action);
    }
    await syncAllDevices(world);

    for (const step of steps) {
      await runStep(world, step);
    }

    await syncAllDevices(world);
    await deliverDelayedRequests(world);
    await syncAllDevices(world);
    await assertConvergence(world);
  } finally {
    world.devices.forEach(device => device.stop());
  }
};
