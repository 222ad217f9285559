// Runs the server outside Jest's module system, and answers calls over IPC.
import { startDisposableServer } from '../../../server/dev/disposableServer.js';

let clockOffsetMs = 0;
const clock = { now: () => Date.now() + clockOffsetMs };
const server = await startDisposableServer({ clock });

const methods = {
  readCode: server.readCode,
  createSession: server.createSession,
  advanceClock: durationMs => {
    clockOffsetMs += durationMs;
    return clock.now();
  },
};

process.on('message', async ({ callId, name, argument }) =>
  process.send({ callId, result: await methods[name](argument) }),
);
process.on('disconnect', server.stop);
process.send({ apiUrl: server.apiUrl });
