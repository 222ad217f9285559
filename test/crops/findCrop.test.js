import { findCrop } from '../../src/crops';

test.each([
  ['Zucchini', 'courgette'],
  ['Stamslaboon', 'dwarf-french-bean'],
  ['Pflücksalat', 'leaf-lettuce'],
  ['Haricot nain', 'dwarf-french-bean'],
  ['Cherry tomato', 'cherry-tomato'],
])('finds the synonym %s', (name, id) => {
  expect(findCrop(name).id).toBe(id);
});

test.each([
  ['EPINARD', 'spinach'],
  ['Moehre', 'carrot'],
  ['oeillet d’Inde', 'marigold'],
  ['Sweet Corn', 'sweetcorn'],
  ['chou fleur', 'cauliflower'],
  ['Fe\u0300ve', 'broad-bean'],
])('ignores case, accents and separators in %s', (name, id) => {
  expect(findCrop(name).id).toBe(id);
});

test.each([
  ['Tomatoes', 'tomato'],
  ['Poppies', 'poppy'],
  ['Tuinbonen', 'broad-bean'],
  ['Radijzen', 'radish'],
  ['Zwiebeln', 'onion'],
  ['Choux de Bruxelles', 'brussels-sprout'],
  ['Haricots nains', 'dwarf-french-bean'],
])('finds the plural %s', (name, id) => {
  expect(findCrop(name).id).toBe(id);
});

test.each([
  ['Sweet pea Cupani', 'sweet-pea'],
  ['Pois de senteur', 'sweet-pea'],
  ['Corn salad', 'lambs-lettuce'],
  ['Poached egg plant', 'poached-egg-plant'],
])('prefers the longest name in %s', (name, id) => {
  expect(findCrop(name).id).toBe(id);
});

test.each([
  ['Balkontomate', 'tomato'],
  ['Tomatenzaad', 'tomato'],
  ['Bewaarkool', 'cabbage'],
])('finds the crop in the unlisted compound %s', (name, id) => {
  expect(findCrop(name).id).toBe(id);
});

test('prefers the first of two crops', () => {
  expect(findCrop('Radish Watermelon').id).toBe('radish');
});

test('prefers an exact name to a misspelled one', () => {
  expect(findCrop('Carrol lettuce').id).toBe('lettuce');
});

test('prefers any other name to one that is also a common word', () => {
  expect(findCrop('Dragon Tongue bean').id).toBe('french-bean');
});

test('accepts a name that is also a common word when it is the only one', () => {
  expect(findCrop('Chioggia beet').id).toBe('beetroot');
});

test.each(['Gift from the neighbours', '', null, 'constructor'])(
  'returns null for %p',
  name => {
    expect(findCrop(name)).toBeNull();
  },
);
