import { findCrop } from '../../src/crops';
import { buildNameIndex } from '../../src/crops/buildNameIndex';
import cropIdsByKey from '../../src/crops/generated/cropIdsByKey.json';
import keysByBucket from '../../src/crops/generated/keysByBucket.json';

test('the index is current; if not, run scripts/generateCropIndex.mjs', () => {
  expect({ cropIdsByKey, keysByBucket }).toEqual(buildNameIndex());
});

test('a name that every object inherits is no crop', () => {
  expect(findCrop('constructor')).toBeNull();
});
