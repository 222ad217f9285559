import { getDuplicateKey } from '../../src/utils/packets';
import { foldText } from '../../src/utils/text';

test.each([
  ['Möhre', 'mohre'],
  ['Weißkohl', 'weisskohl'],
  ['Rødbede', 'rodbede'],
  ['Cœur de Bœuf', 'coeur de boeuf'],
])('folds %p to %p', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('ignores case, quotes and spacing in the duplicate key', () => {
  const packet = { name: 'TOMATO ', variety: '‘Gardener’s  Delight’' };

  expect(getDuplicateKey(packet)).toBe('tomato gardeners delight');
});
