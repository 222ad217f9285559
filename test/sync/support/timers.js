import { setTimeout as sleep } from 'node:timers/promises';

/** Fakes the app's timers, and leaves Node's networking and the date real. */
export const installFakeTimers = () =>
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });

/** Polls `isDone` in real time, for at most 20 seconds. */
export const waitUntil = async isDone => {
  const deadline = Date.now() + 20000;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`The condition did not become true: ${isDone}`);
    }
    await sleep(5);
  }
};
