import {
  correctMonth,
  findExpectedWord,
  getMonth,
  getWordTags,
} from './contextualSpelling';
import { getLexicon } from './lexicon';
import {
  findConfusedWord,
  isKnownWord,
  listSimilarWords,
} from './similarWords';

const MIN_MODIFIER_LENGTH = 2;
const MIN_CONFUSION_LENGTH = 4;
const MIN_EDIT_LENGTH = 7;
const MAX_WORD_LENGTH = 30;
const MAX_JOINED_WORD_COUNT = 3;

const isInLanguage = (word, language) =>
  getLexicon().languagesByWord.get(word)?.has(language);

// The first letter must agree, because changing it too often gives another real word.
const findLongWord = word =>
  word.length >= MIN_EDIT_LENGTH - 1
    ? listSimilarWords(word).find(
        other => other.length >= MIN_EDIT_LENGTH && other[0] === word[0],
      )
    : null;

// "davril", "àjuin", "meitot"
const splitOffMonth = (word, language) => {
  const isLink = part => {
    const tags = getWordTags(part, language);
    return tags.rangeTo || tags.timePreposition;
  };
  return Array.from(word, (_, index) => [
    word.slice(0, index),
    word.slice(index),
  ]).find(
    ([head, tail]) =>
      (getMonth(head) && isLink(tail)) || (getMonth(tail) && isLink(head)),
  );
};

const splitJoinedWords = (word, language, maxCount) => {
  if (isInLanguage(word, language)) {
    return [word];
  }
  for (let index = word.length - 2; maxCount > 1 && index >= 2; index -= 1) {
    const head = word.slice(0, index);
    const tail =
      isInLanguage(head, language) &&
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
    if (getWordTags(text, language).compoundHead) {
      return [text];
    }
  }
  return null;
};

const correctWord = (word, language) => {
  const monthParts = splitOffMonth(word, language);
  const knownWord = findConfusedWord(word) ?? findLongWord(word);
  if (monthParts || knownWord) {
    return monthParts ?? [knownWord];
  }
  const parts = splitJoinedWords(word, language, MAX_JOINED_WORD_COUNT);
  return parts?.some(part => part.length >= MIN_CONFUSION_LENGTH)
    ? parts
    : findCompoundHead(word, language);
};

const listPrintedWords = (tokens, index, language) => {
  const { text } = tokens[index];
  const isUnknown = !isKnownWord(text);
  const word =
    correctMonth(tokens, index, language) ??
    (isUnknown && findExpectedWord(tokens, index, language));
  if (word) {
    return [word];
  }
  return isUnknown && text.length >= MIN_CONFUSION_LENGTH
    ? correctWord(text, language)
    : null;
};

/** Replaces each misread or run-together word by the known words it stands for. */
export const correctSpelling = (tokens, language) =>
  tokens.flatMap((token, index) => {
    const words =
      token.kind === 'word' && token.text.length <= MAX_WORD_LENGTH
        ? listPrintedWords(tokens, index, language)
        : null;
    return (
      words?.map(word => ({ ...token, text: word, isCorrected: true })) ?? token
    );
  });
