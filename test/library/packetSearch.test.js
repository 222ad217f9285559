import { createSearchIndex, searchPackets } from '../../src/utils/packetSearch';
import { buildPacket } from '../planning/builders';

const PACKETS = [
  { name: 'Basil', variety: 'Genovese', storageLocation: 'Binder 2' },
  { name: 'Carrot', variety: 'Nantes 2', storageLocation: 'Binder 1' },
  { name: 'Möhre', brand: 'Sonnenhof', storageLocation: 'Binder 12' },
  { name: 'Weißkohl', storageLocation: 'Binder 20' },
  { name: 'Rødbede' },
  { name: 'Tomate', variety: 'Cœur de bœuf' },
  { name: 'Tomato', variety: 'Gardener’s Delight' },
  { name: 'Pak-choi' },
].map(fields => buildPacket({ variety: null, ...fields }));

const searchNames = query =>
  searchPackets(createSearchIndex(PACKETS), query).map(({ name }) => name);

test.each([
  ['geno', ['Basil']],
  ['GENO', ['Basil']],
  ['mohre', ['Möhre']],
  ['möhre', ['Möhre']],
  ['weisskohl', ['Weißkohl']],
  ['rodbede', ['Rødbede']],
  ['coeur boeuf', ['Tomate']],
  ['genovese basil', ['Basil']],
  ['sonnenhof', ['Möhre']],
  ['binder 2', ['Basil']],
  ['nantes 2', ['Carrot']],
  ['carrot 2', ['Carrot']],
  ['binder 2 carrot', ['Carrot']],
  ["gardener's", ['Tomato']],
  ['gardeners', ['Tomato']],
  ['pak choi', ['Pak-choi']],
  ['  basil  ', ['Basil']],
  ['basil nantes', []],
  ['[a-z]*', []],
])('"%s" finds %j', (query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

test('a blank query finds every packet', () => {
  expect(searchNames(' ')).toHaveLength(8);
});

test('an unchanged packet keeps its index entry', () => {
  const [entry] = createSearchIndex(PACKETS);

  expect(createSearchIndex([...PACKETS])[0]).toBe(entry);
});
