import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolvePhotoPath } from './photos.mjs';

const MAX_BATCH_SIZE = 500;
// Earlier than any edit that a test makes, whatever date its device has.
const SEED_TIME_MS = Date.parse('2020-01-01T00:00:00Z');

const DEFAULT_PACKET = { type: 'vegetable', status: 'inStock' };
const DEFAULT_PLAN = { method: 'outdoor', status: 'planned' };
const DEFAULT_SETTINGS = {
  units: 'metric',
  reminderTime: '09:00',
  timezone: 'Europe/London',
};

let accountCount = 0;

const createClient = (apiUrl, accessToken) => {
  const request = (
    path,
    { method = 'GET', contentType = 'application/json', body } = {},
  ) =>
    fetch(`${apiUrl}${path}`, {
      method,
      body,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(body && { 'Content-Type': contentType }),
      },
    });

  const requestText = async (path, options) => {
    const response = await request(path, options);
    const text = await response.text();
    assert.ok(response.ok, `${path} answered ${response.status}: ${text}`);
    return text;
  };

  const uploadPhoto = async photo => {
    const key = `${randomUUID()}.jpg`;
    const body = await readFile(resolvePhotoPath(photo));
    await requestText(`/media/${key}`, {
      method: 'PUT',
      contentType: 'image/jpeg',
      body,
    });
    return key;
  };

  /** Writes rows of one type, and returns them as stored. */
  const putRows = async (type, rows) => {
    const storedRows = [];
    for (let index = 0; index < rows.length; index += MAX_BATCH_SIZE) {
      const changes = rows
        .slice(index, index + MAX_BATCH_SIZE)
        .map(({ id, ...row }) => ({ type, id, operation: 'put', row }));
      const body = JSON.stringify({ changes });
      const { results } = JSON.parse(
        await requestText('/sync', { method: 'POST', body }),
      );
      for (const result of results) {
        assert.ok(
          result.row,
          `The server rejected a ${type}: ${JSON.stringify(result)}`,
        );
        storedRows.push(result.row);
      }
    }
    return storedRows;
  };

  /** Reads the account's current rows from the server. */
  const fetchRows = async () => {
    const pages = [JSON.parse(await requestText('/sync'))];
    while (pages.at(-1).hasMore) {
      const query = new URLSearchParams({ since: pages.at(-1).cursor });
      pages.push(JSON.parse(await requestText(`/sync?${query}`)));
    }
    return {
      packets: pages.flatMap(page => page.packets),
      plans: pages.flatMap(page => page.plans),
      settings: pages.findLast(page => page.settings)?.settings ?? null,
    };
  };

  return { request, uploadPhoto, putRows, fetchRows };
};

const getSeedTime = index =>
  new Date(SEED_TIME_MS + index * 1000).toISOString();

/**
 * Creates an account through the API. Rows may be partial. A packet's
 * `frontPhoto` and `backPhoto` name sample photos; a plan's `packetIndex`
 * points into `packets`.
 */
export const createAccount = async (
  server,
  { packets = [], plans = [], settings } = {},
) => {
  accountCount += 1;
  const email = `grower${accountCount}@example.com`;
  const { accessToken } = await server.createSession(email);
  const { request, uploadPhoto, putRows, fetchRows } = createClient(
    server.apiUrl,
    accessToken,
  );

  const createPacketRow = async (
    { frontPhoto, backPhoto, ...fields },
    index,
  ) => ({
    ...DEFAULT_PACKET,
    id: randomUUID(),
    frontPhotoKey: frontPhoto && (await uploadPhoto(frontPhoto)),
    backPhotoKey: backPhoto && (await uploadPhoto(backPhoto)),
    createdAt: getSeedTime(index),
    updatedAt: getSeedTime(index),
    ...fields,
  });
  const storedPackets = await putRows(
    'packet',
    await Promise.all(packets.map(createPacketRow)),
  );

  const createPlanRow = ({ packetIndex = 0, ...fields }, index) => ({
    ...DEFAULT_PLAN,
    id: randomUUID(),
    packetId: storedPackets[packetIndex]?.id,
    updatedAt: getSeedTime(index),
    ...fields,
  });
  const storedPlans = await putRows('plan', plans.map(createPlanRow));

  if (settings) {
    await putRows('settings', [
      { ...DEFAULT_SETTINGS, updatedAt: getSeedTime(0), ...settings },
    ]);
  }
  return {
    email,
    packets: storedPackets,
    plans: storedPlans,
    request,
    fetchRows,
  };
};
