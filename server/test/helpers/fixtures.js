import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** Returns the timestamp of `minute` (0-59) within one fixed hour. */
export const getEditTime = minute =>
  new Date(Date.UTC(2027, 2, 1, 10, minute)).toISOString();

export const buildPacket = overrides => ({
  name: 'Carrot',
  type: 'vegetable',
  status: 'inStock',
  updatedAt: getEditTime(0),
  ...overrides,
});

export const buildPlan = (packetId, overrides) => ({
  packetId,
  date: '2027-04-01',
  method: 'outdoor',
  status: 'planned',
  updatedAt: getEditTime(0),
  ...overrides,
});

export const buildSettings = overrides => ({
  units: 'imperial',
  reminderTime: '07:30',
  timezone: 'America/Chicago',
  ...overrides,
});

export const buildPut = (type, row, id = randomUUID()) => ({
  type,
  id,
  operation: 'put',
  row,
});

export const buildDelete = (type, id) => ({ type, id, operation: 'delete' });

export const buildPacketPuts = count =>
  Array.from({ length: count }, () => buildPut('packet', buildPacket()));

export const createPacket = async (user, overrides) =>
  (
    await user
      .put(`/packets/${randomUUID()}`, buildPacket(overrides))
      .expect(200)
  ).body;

export const createPlan = async (user, packetId, overrides) =>
  (
    await user
      .put(`/plans/${randomUUID()}`, buildPlan(packetId, overrides))
      .expect(200)
  ).body;

export const createImage = ({ width = 60, height = 80, ...options } = {}) =>
  sharp({
    create: { width, height, channels: 3, background: 'green', ...options },
  });

export const createJpeg = options => createImage(options).jpeg().toBuffer();
