import { distance } from 'fastest-levenshtein';
import { getLexicon, matchPhrase } from './lexicon';

const MIN_MODIFIER_LENGTH = 2;
const MIN_MONTH_LENGTH = 3;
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
  ['u', 'ij'],
  ['uj', 'ij'],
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

const splitJoinedWords = (word, language, maxCount) => {
  const isInLanguage = part =>
    getLexicon().languagesByWord.get(part)?.has(language);
  if (isInLanguage(word)) {
    return [word];
  }
  for (let index = word.length - 2; maxCount > 1 && index >= 2; index -= 1) {
    const head = word.slice(0, index);
    const tail =
      isInLanguage(head) &&
      splitJoinedWords(word.slice(index), language, maxCount - 1);
    if (tail) {
      return [head, ...tail];
    }
  }
  return null;
};

// The last part of a Dutch or German compound decides its meaning: "Haupternte".
const findCompoundHead = (word, language) => {
  for (let index = MIN_MODIFIER_LENGTH; index < word.length; index += 1) {
    const text = word.slice(index);
    if (matchPhrase([{ text }], 0, language)?.tags.compoundHead) {
      return [text];
    }
  }
  return null;
};

const correctWord = (word, language) => {
  const knownWord =
    findConfusedWord(word) ??
    (word.length >= MIN_EDIT_LENGTH ? findSimilarWord(word) : null);
  if (knownWord) {
    return [knownWord];
  }
  const parts = splitJoinedWords(word, language, MAX_JOINED_WORD_COUNT);
  return parts?.some(part => part.length >= MIN_CONFUSION_LENGTH)
    ? parts
    : findCompoundHead(word, language);
};

const getMonth = word => getLexicon().monthByWord.get(word);

// Across a dash from a month, a word that is one letter off is a month too.
const correctMonth = (tokens, index) => {
  const { text } = tokens[index];
  const isInRange = [-1, 1].some(
    step =>
      tokens[index + step]?.text === '-' &&
      getMonth(tokens[index + 2 * step]?.text),
  );
  if (!isInRange || text.length < MIN_MONTH_LENGTH || getMonth(text)) {
    return null;
  }
  const similarWords = [...getLexicon().monthByWord.keys()].filter(
    word => distance(word, text) === 1,
  );
  const isUnambiguous =
    !isKnownWord(text) && new Set(similarWords.map(getMonth)).size === 1;
  const word = isUnambiguous ? similarWords[0] : findConfusedWord(text);
  return getMonth(word) ? [word] : null;
};

/** Replaces each misread or run-together word by the known words it stands for. */
export const correctSpelling = (tokens, language) =>
  tokens.flatMap((token, index) => {
    const { kind, text } = token;
    if (kind !== 'word' || text.length > MAX_WORD_LENGTH) {
      return token;
    }
    const isMisread = text.length >= MIN_CONFUSION_LENGTH && !isKnownWord(text);
    const words =
      correctMonth(tokens, index) ??
      (isMisread ? correctWord(text, language) : null);
    return (
      words?.map(word => ({ ...token, text: word, isCorrected: true })) ?? token
    );
  });
