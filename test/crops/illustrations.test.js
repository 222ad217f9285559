import { parse } from 'react-native-svg';
import {
  getIllustration,
  getPacketIllustration,
} from '../../src/assets/illustrations';
import { DRAWINGS } from '../../src/assets/illustrations/drawings';
import fluentEmoji from '../../src/assets/illustrations/fluentEmoji.generated.json';
import { CROPS } from '../../src/crops';

const NAMES = [...Object.keys(fluentEmoji), ...Object.keys(DRAWINGS)];

test('bundles exactly the illustrations that crops use', () => {
  const usedNames = CROPS.map(crop => crop.illustration).filter(Boolean);

  expect(new Set(usedNames)).toEqual(new Set(NAMES));
});

test('builds the drawings from plain shapes only', () => {
  const tags = Object.keys(DRAWINGS).flatMap(name =>
    getIllustration(name).svg.match(/(?<=<)\w+/g),
  );

  expect(new Set(tags)).toEqual(new Set(['svg', 'g', 'path', 'ellipse']));
});

test.each(NAMES)('react-native-svg parses %s', name => {
  expect(parse(getIllustration(name).svg).children.length).toBeGreaterThan(0);
});

test('rejects an unknown illustration name', () => {
  expect(() => getIllustration('triffid')).toThrow(
    'Unknown illustration name "triffid".',
  );
});

test('illustrates a packet with its crop', () => {
  expect(getPacketIllustration({ name: 'Winterprei', type: 'other' })).toBe(
    getIllustration('leek'),
  );
});

test.each([
  ['vegetable', 'leafy-green'],
  ['herb', 'herb'],
  ['flower', 'cherry-blossom'],
  ['other', 'seedling'],
  [null, 'seedling'],
])('illustrates an unknown crop of type %s with %s', (type, name) => {
  expect(getPacketIllustration({ name: 'Unlabelled', type })).toBe(
    getIllustration(name),
  );
});
