import { CROPS, findCrop, findCropMentions } from '../../src/crops';
import { ALL_MONTHS } from '../../src/utils/months';

const listIds = crops => crops.map(crop => crop.id);

test('holds at least 200 crops', () => {
  expect(CROPS.length).toBeGreaterThanOrEqual(200);
});

test('gives every crop its own id', () => {
  expect(new Set(listIds(CROPS)).size).toBe(CROPS.length);
});

test('uses only the packet types', () => {
  expect(new Set(CROPS.map(crop => crop.type))).toEqual(
    new Set(['vegetable', 'herb', 'flower', 'other']),
  );
});

test.each(['en', 'nl', 'de', 'fr'])('names every crop in %s', language => {
  expect(listIds(CROPS.filter(crop => !crop.names[language][0]))).toEqual([]);
});

test('gives every crop a Latin name', () => {
  expect(listIds(CROPS.filter(crop => !crop.latinName))).toEqual([]);
});

test('resolves every name, in full, to the crop that lists it', () => {
  const unresolvedNames = CROPS.flatMap(crop =>
    Object.values(crop.names)
      .flat()
      .filter(name => {
        const [mention] = findCropMentions(name);
        return mention?.crop !== crop || mention.endIndex !== name.length;
      }),
  );

  expect(unresolvedNames).toEqual([]);
});

test('has only calendar months in typical windows', () => {
  const months = CROPS.flatMap(crop =>
    Object.values(crop.typicalWindow ?? {}).flat(),
  );

  expect(new Set(months)).toEqual(new Set(ALL_MONTHS));
});

test('expands a typical window of two ranges', () => {
  expect(findCrop('Spinach').typicalWindow).toEqual({
    sowIndoorMonths: [],
    sowOutdoorMonths: [3, 4, 5, 8, 9],
  });
});

test('gives the seed life in years', () => {
  expect(findCrop('Parsnip').seedLifeYears).toBe(1);
});

test('gives null for values that a crop lacks', () => {
  expect(findCrop('Samphire')).toMatchObject({
    illustration: null,
    seedLifeYears: null,
    typicalWindow: null,
  });
});
