import { sortPackets } from '../../src/utils/packetSort';
import { buildPacket } from '../planning/builders';

const sortIds = (rows, sortOrder) =>
  sortPackets(rows.map(buildPacket), sortOrder).map(({ id }) => id);

test('name order ignores case and accents', () => {
  const rows = [
    { id: 'fennel', name: 'Fennel' },
    { id: 'spinach', name: 'Épinard' },
    { id: 'dill', name: 'dill' },
  ];

  expect(sortIds(rows, 'name')).toEqual(['dill', 'spinach', 'fennel']);
});

test('name order keeps the varieties of one name together', () => {
  const rows = [
    { id: 'shoots', name: 'Pea shoots' },
    { id: 'wonder', name: 'Pea', variety: 'Wonder' },
    { id: 'alderman', name: 'Pea', variety: 'Alderman' },
  ];

  expect(sortIds(rows, 'name')).toEqual(['alderman', 'wonder', 'shoots']);
});

test('packets with the same name and variety are all kept', () => {
  const rows = [
    { id: 'second', name: 'Pea' },
    { id: 'first', name: 'Pea' },
  ];

  expect(sortIds(rows, 'name')).toEqual(['first', 'second']);
});

test('recent order puts the newest first, and one import in name order', () => {
  const rows = [
    { id: 'old', name: 'Aster', createdAt: '2026-01-01T00:00:00.000Z' },
    { id: 'pea', name: 'Pea', createdAt: '2027-01-01T00:00:00.000Z' },
    { id: 'leek', name: 'Leek', createdAt: '2027-01-01T00:00:00.000Z' },
  ];

  expect(sortIds(rows, 'recent')).toEqual(['leek', 'pea', 'old']);
});

test('oldest-seed order uses either date and puts undated seed last', () => {
  const rows = [
    { id: 'undated', name: 'Aster' },
    { id: 'packed2026', packedYear: 2026 },
    { id: 'december2025', bestBefore: '2025-12-31' },
    { id: 'june2025', bestBefore: '2025-06-30' },
    { id: 'packed2019', packedYear: 2019, bestBefore: '2030-12-31' },
  ];

  expect(sortIds(rows, 'oldestSeed')).toEqual([
    'packed2019',
    'june2025',
    'december2025',
    'packed2026',
    'undated',
  ]);
});
