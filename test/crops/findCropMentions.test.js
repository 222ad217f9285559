import { findCropMentions } from '../../src/crops';

const listMentionedTexts = text =>
  findCropMentions(text).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex),
  );

test('lists mentions in order with offsets into the original text', () => {
  expect(listMentionedTexts('Süße Möhre / Œillet d’Inde, sweet pea')).toEqual([
    'Möhre',
    'Œillet d’Inde',
    'sweet pea',
  ]);
});

test('matches whole words only', () => {
  expect(findCropMentions('Repeat at the peak')).toEqual([]);
});

test('does not join words across punctuation', () => {
  expect(listMentionedTexts('Sweet, pea')).toEqual(['pea']);
});

test('marks a listed name as exact', () => {
  expect(findCropMentions('Leek')).toMatchObject([{ isExact: true }]);
});

test.each([
  ['T0mato', 'tomato'],
  ['Lettuoe', 'lettuce'],
  ['Zonebloem', 'sunflower'],
  ['Sweet pca', 'sweet-pea'],
  ['Dlll', 'dill'],
])('marks %s, with one wrong letter, as inexact', (text, id) => {
  expect(findCropMentions(text)).toMatchObject([
    { crop: { id }, isExact: false },
  ]);
});

test('rejects a name with two wrong letters', () => {
  expect(findCropMentions('Lcttuoe')).toEqual([]);
});

test('leaves a neighbouring letter out of a mention', () => {
  expect(listMentionedTexts('a carrot 2')).toEqual(['carrot']);
});

test.each([
  'January February March April May June July August September October November December',
  'januari februari maart april mei juni juli augustus september oktober november december',
  'Januar Jänner Februar März April Mai Juni Juli August September Oktober November Dezember',
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
])('finds no crop in the months %s', text => {
  expect(findCropMentions(text)).toEqual([]);
});

test.each([
  'Cordon type for narrow, shallow beds during summer. Origin: Italy',
  'Zaai in geultjes op een stevige bodem',
  'Samen quellen lassen und ins Beet säen',
  'Semer de mars à juin, mais sans souci',
  'mais pas en sauce',
  'Variété courte, 12 rue du Domaine',
])('finds no crop in the ordinary words of "%s"', text => {
  expect(findCropMentions(text)).toEqual([]);
});

test('accepts a name that is also a common word at the start of a title', () => {
  expect(listMentionedTexts('Mais Golden Bantam')).toEqual(['Mais']);
});
