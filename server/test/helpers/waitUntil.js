import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 30000;
const POLL_INTERVAL_MS = 20;

export const waitUntil = async predicate => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`Still false after ${TIMEOUT_MS} ms: ${predicate}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
