import fc from 'fast-check';

const DEVICE_COUNT = 3;

/** The simulated edits of each row type. Each concerns one merge group. */
const EDIT_NAMES = {
  packet: ['notes', 'variety', 'minimum', 'maximum', 'indoor', 'outdoor'],
  plan: ['note', 'date'],
  settings: ['reminderTime', 'lastFrostDate'],
};

const command = (kind, properties = {}) =>
  fc.record(
    { kind: fc.constant(kind), ...properties },
    { noNullPrototype: true },
  );

const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

// Few targets, so that devices often pick the same row.
const rowIndex = fc.nat(2);

const editCommand = type =>
  command('edit', {
    type: fc.constant(type),
    rowIndex,
    editName: fc.constantFrom(...EDIT_NAMES[type]),
  });

const userAction = weighted(
  [2, command('createPacket', { hasPhoto: fc.boolean() })],
  [2, command('createPlan', { rowIndex })],
  [8, editCommand('packet')],
  [3, editCommand('plan')],
  [2, editCommand('settings')],
  [2, command('setPhoto', { rowIndex, hasPhoto: fc.boolean() })],
  [1, command('delete', { type: fc.constant('packet'), rowIndex })],
  [1, command('delete', { type: fc.constant('plan'), rowIndex })],
);

// One fault for each request of a sync, in order. Later requests succeed.
const fault = weighted(
  [3, command('none')],
  [1, command('dropRequest')],
  [2, command('dropResponse')],
  [1, command('duplicate')],
  [1, command('delay')],
  [1, command('refuse', { status: fc.constantFrom(429, 500, 503) })],
  [1, command('failAfterCommit')],
  [4, command('actInFlight', { action: userAction })],
);

const sync = command('sync', { faults: fc.array(fault, { maxLength: 5 }) });

const deviceStep = weighted(
  [10, userAction],
  [7, sync],
  [1, command('setClockOffset', { dayCount: fc.integer({ min: -1, max: 1 }) })],
  [
    3,
    command('crash', {
      keyCount: fc.nat(4),
      during: fc.oneof(userAction, sync),
    }),
  ],
);

const step = weighted(
  [
    20,
    command('device', { deviceIndex: fc.nat(DEVICE_COUNT - 1), deviceStep }),
  ],
  [1, command('expireTokens')],
  [1, command('deliverDelayedRequests')],
);

export const scenario = fc.record({
  clockOffsetDays: fc.array(fc.integer({ min: -1, max: 1 }), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(step, { maxLength: 60, size: 'max' }),
});
