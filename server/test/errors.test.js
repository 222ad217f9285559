import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CONTRACT } from '../src/contract.js';
import { ROW_TYPES } from '../src/sync/rowTypes.js';
import {
  buildPacket,
  buildPlan,
  buildPut,
  buildSettings,
  createPacket,
} from './helpers/fixtures.js';
import { startTestServer } from './helpers/testServer.js';

const server = await startTestServer();
const user = await server.signIn();
const packet = await createPacket(user);

const VALID_ROWS = {
  packet: buildPacket(),
  plan: buildPlan(packet.id),
  settings: buildSettings(),
};
const getRowPath = type =>
  type === 'settings' ? '/settings' : `/${type}s/${randomUUID()}`;

for (const [type, overrides] of [
  ['packet', { name: undefined }],
  ['packet', { name: '   ' }],
  ['packet', { name: 'x'.repeat(81) }],
  ['packet', { notes: 'x'.repeat(2001) }],
  ['packet', { notes: 'a\0b' }],
  ['packet', { type: 'tree' }],
  ['packet', { sowIndoorMonths: [0] }],
  ['packet', { harvestMonths: [3, 3] }],
  ['packet', { depthMm: 5001 }],
  ['packet', { depthMm: '6' }],
  ['packet', { germTempMinC: 20, germTempMaxC: 10 }],
  ['packet', { bestBefore: '2027-02-31' }],
  ['packet', { bestBefore: '0000-01-01' }],
  ['packet', { frostWindows: [{ method: 'indoor' }] }],
  ['packet', { frontPhotoKey: '../a.jpg' }],
  ['packet', { updatedAt: '2026-12-31T23:59:60Z' }],
  ['packet', { fieldUpdatedAt: { name: 'yesterday' } }],
  ['plan', { packetId: `urn:uuid:${packet.id}` }],
  ['plan', { date: '2027-04-01T00:00:00Z' }],
  ['settings', { reminderTime: '24:00' }],
  ['settings', { lastFrostDate: '04-31' }],
]) {
  const fields = Object.keys(overrides);
  test(`names ${fields} in a ${type} with ${JSON.stringify(overrides).slice(0, 50)}`, async () => {
    const row = { ...VALID_ROWS[type], ...overrides };

    const { body } = await user.put(getRowPath(type), row).expect(422);
    const [result] = await user.push([buildPut(type, row)]);

    assert.deepEqual(body.fields, fields);
    assert.deepEqual(result.fields, fields);
  });
}

const UNUSUAL_VALUES = [
  ...[
    null,
    true,
    -1,
    0.5,
    5e-324,
    1e308,
    '',
    '\0',
    '\ud800',
    '2999-12-31T23:59:59.999-23:59',
  ],
  ...[[], [null], [[1]], {}, { toString: 1 }, JSON.parse('{"__proto__": {}}')],
];

for (const [type, { fields }] of Object.entries(ROW_TYPES)) {
  test(`answers 200 or 422 for any value in any ${type} field`, async () => {
    const statuses = new Set();
    for (const field of [
      ...fields,
      'createdAt',
      'updatedAt',
      'fieldUpdatedAt',
    ]) {
      const results = await user.push(
        UNUSUAL_VALUES.map(value =>
          buildPut(type, { ...VALID_ROWS[type], [field]: value }),
        ),
      );
      results.forEach(({ status }) => statuses.add(status));
    }

    assert.deepEqual([...statuses].sort(), [200, 422]);
  });
}

const JSON_OPERATIONS = Object.entries(CONTRACT.paths).flatMap(
  ([path, operations]) =>
    ['put', 'post']
      .filter(
        method => operations[method]?.requestBody.content['application/json'],
      )
      .map(method => [method, path]),
);
const MALFORMED_BODIES = [
  undefined,
  '',
  '{"a":',
  'null',
  '"text"',
  '[]',
  '{}',
  `${'['.repeat(2000)}${']'.repeat(2000)}`,
];

for (const [method, path] of JSON_OPERATIONS) {
  test(`answers a client error to malformed bodies for ${path}`, async () => {
    for (const body of MALFORMED_BODIES) {
      const { status } = await user[method](
        path.replace('{id}', packet.id),
        body,
      );

      assert.ok([400, 415, 422].includes(status), `${status} for ${body}`);
    }
  });
}

test('ignores deeply nested unknown properties', async () => {
  const nested = `${'['.repeat(50000)}${']'.repeat(50000)}`;
  const frostWindow = {
    method: 'indoor',
    frostDateType: 'lastFrost',
    startWeekOffset: 0,
    endWeekOffset: 1,
  };
  const body = JSON.stringify(
    buildPacket({ frostWindows: [{ ...frostWindow, extra: 'NESTED' }] }),
  ).replace('"NESTED"', nested);

  const response = await user.put(getRowPath('packet'), body).expect(200);

  assert.deepEqual(response.body.frostWindows, [frostWindow]);
});

for (const [method, url, expectedCode] of [
  ['get', '/sync?since=yesterday', 'validation_failed'],
  ['get', '/sync?since=', 'validation_failed'],
  ['get', '/sync?since=2027-02-31T00:00:00Z', 'validation_failed'],
  [
    'get',
    '/sync?since=2027-01-01T00:00:00Z&since=2027-01-02T00:00:00Z',
    'validation_failed',
  ],
  ['get', '/media/a.jpg?size=huge', 'validation_failed'],
  ['get', '/media/%E0%A4%A', 'malformed_request'],
  ['delete', '/packets/1', 'validation_failed'],
  ['get', '/unknown', 'not_found'],
  ['delete', '/sync', 'method_not_allowed'],
]) {
  test(`answers ${expectedCode} to ${method.toUpperCase()} ${url}`, async () => {
    assert.equal((await user[method](url)).body.code, expectedCode);
  });
}

for (const path of ['/AUTH/request', '/auth/request/', '/Auth/Verify']) {
  test(`does not let ${path} bypass validation`, async () => {
    const { status } = await user.post(path, { email: 5 });

    assert.ok([404, 422].includes(status), `status ${status}`);
  });
}

test('answers 400 to a body that is not the gzip it claims to be', async () => {
  await user.post('/sync', '{}').set('Content-Encoding', 'gzip').expect(400);
});

test('authenticates before it parses the body', async () => {
  await server.anonymous.post('/sync', '{"changes":').expect(401);
});
