import { getLexicon } from './lexicon';

const MIN_CONFUSION_LENGTH = 4;
const MIN_EDIT_LENGTH = 7;
const MAX_WORD_LENGTH = 30;
const MAX_JOINED_WORD_COUNT = 3;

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
  ['m', 'rn'],
  ['rn', 'm'],
  ['vv', 'w'],
  ['ii', 'u'],
  ['y', 'ij'],
];

const isKnownWord = word => getLexicon().languagesByWord.has(word);

const listDeletions = word =>
  Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1));

const findConfusedWord = word => {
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

let wordByDeletion;

const buildDeletionIndex = () =>
  new Map(
    [...getLexicon().languagesByWord.keys()]
      .filter(word => word.length >= MIN_EDIT_LENGTH)
      .flatMap(word => listDeletions(word).map(key => [key, word])),
  );

// Two words that differ in one letter share a deletion. The first letter must
// agree, because changing it too often gives another real word.
const findSimilarWord = word => {
  wordByDeletion ??= buildDeletionIndex();
  return [word, ...listDeletions(word)]
    .map(key => wordByDeletion.get(key))
    .find(candidate => candidate?.[0] === word[0]);
};

const splitJoinedWords = (word, maxCount) => {
  if (isKnownWord(word)) {
    return [word];
  }
  for (let index = word.length - 2; maxCount > 1 && index >= 2; index -= 1) {
    const head = word.slice(0, index);
    const tail =
      isKnownWord(head) && splitJoinedWords(word.slice(index), maxCount - 1);
    if (tail) {
      return [head, ...tail];
    }
  }
  return null;
};

const correctWord = word => {
  const confusedWord = findConfusedWord(word);
  if (confusedWord || word.length < MIN_EDIT_LENGTH) {
    return [confusedWord ?? word];
  }
  const similarWord = findSimilarWord(word);
  if (similarWord) {
    return [similarWord];
  }
  const parts = splitJoinedWords(word, MAX_JOINED_WORD_COUNT);
  return parts?.some(part => part.length > MIN_CONFUSION_LENGTH)
    ? parts
    : [word];
};

/** Replaces each misread or run-together word by the known words it stands for. */
export const correctSpelling = tokens =>
  tokens.flatMap(token => {
    const { kind, text } = token;
    const isCandidate =
      kind === 'word' &&
      text.length >= MIN_CONFUSION_LENGTH &&
      text.length <= MAX_WORD_LENGTH &&
      !isKnownWord(text);
    return isCandidate
      ? correctWord(text).map(word => ({ ...token, text: word }))
      : token;
  });
