import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startEnvironment } from './environment.mjs';

const POLL_INTERVAL_MS = 200;
const POLL_TIMEOUT_MS = 30000;

/**
 * Gives a test file its own server and browser. After each test it closes the
 * devices, and fails the test when one of their pages logged an error.
 */
export const setUpHarness = () => {
  assert.ok(
    process.env.PREVIEW_URL,
    'PREVIEW_URL is not set: use `npm run test:e2e`.',
  );
  const harness = {};
  before(async () => {
    Object.assign(harness, await startEnvironment(process.env.PREVIEW_URL));
  });
  afterEach(async () => {
    const errors = await harness.closeDevices();
    assert.ok(
      errors.length === 0,
      `The page logged errors:\n${errors.join('\n')}`,
    );
  });
  after(() => harness.stop?.());
  return harness;
};

/** Polls readValue until it returns a truthy value, and resolves to that value. */
export const waitUntil = async readValue => {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${POLL_TIMEOUT_MS} ms waiting for: ${readValue}`,
  );
};
