import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/palettes';

test('the dark palette has the tokens of the light palette', () => {
  expect(Object.keys(DARK_COLORS).sort()).toEqual(
    Object.keys(LIGHT_COLORS).sort(),
  );
});
