import { distance } from 'fastest-levenshtein';
import { getLexicon } from './lexicon';

// Pairs of [recognized, printed] letters that look alike.
const CONFUSIONS = [
  ['i', 'l'],
  ['l', 'i'],
  ['t', 'l'],
  ['l', 't'],
  ['i', 't'],
  ['f', 't'],
  ['c', 'e'],
  ['e', 'c'],
  ['o', 'e'],
  ['c', 'o'],
  ['q', 'g'],
  ['v', 'y'],
  ['n', 'ri'],
  ['m', 'rn'],
  ['rn', 'm'],
  ['vv', 'w'],
  ['ii', 'u'],
  ['y', 'ij'],
  ['u', 'ij'],
  ['uj', 'ij'],
];

export const isKnownWord = word => getLexicon().languagesByWord.has(word);

const listDeletions = word =>
  Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1));

/** Finds the known word that `word` is with a lookalike letter, or null. */
export const findConfusedWord = word => {
  for (const [recognized, printed] of CONFUSIONS) {
    let index = word.indexOf(recognized);
    while (index >= 0) {
      const candidate =
        word.slice(0, index) + printed + word.slice(index + recognized.length);
      if (isKnownWord(candidate)) {
        return candidate;
      }
      index = word.indexOf(recognized, index + 1);
    }
  }
  return null;
};

let wordsByDeletion;

const buildDeletionIndex = () => {
  const index = new Map();
  for (const word of getLexicon().languagesByWord.keys()) {
    for (const key of listDeletions(word)) {
      index.set(key, [...(index.get(key) ?? []), word]);
    }
  }
  return index;
};

/** Lists the known words that give `word` when one letter is wrong or lost. */
export const listSimilarWords = word => {
  wordsByDeletion ??= buildDeletionIndex();
  // Two words that differ in one letter share a deletion.
  return [word, ...listDeletions(word)]
    .flatMap(key => wordsByDeletion.get(key) ?? [])
    .filter(candidate => distance(candidate, word) === 1);
};
