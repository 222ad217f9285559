import { foldText } from '../utils/text';
import matching from './data/matching.json';
import { findCropByKey, findCropBySimilarKey } from './nameIndex';

// Digits belong to a word because recognition confuses them with letters.
const WORD_PATTERN = /[0-9A-Za-zÀ-ÖØ-öø-ž\u0300-\u036f]+/g;
const NAME_SEPARATOR_PATTERN = /^(\s*[-‐‑]\s*|\s+|[ -]?['’]\s?)$/;
const MAX_NAME_WORD_COUNT = 5;
const SEED_SUFFIX_PATTERN = /(samen|saatgut|zaad|zaden)$/;
const COMPOUND_PATTERN = new RegExp(
  `^[a-z]{3,}?(${matching.compoundHeads.join('|')})$`,
);
const HOMOGRAPHS = new Set(matching.homographs);
const ORDINARY_WORDS = new Set(Object.values(matching.ordinaryWords).flat());

const splitWords = text =>
  Array.from(text.matchAll(WORD_PATTERN), match => ({
    key: foldText(match[0]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));

// Lists the runs of words that start at `firstIndex`, longest first.
const listPhrases = (text, words, firstIndex) => {
  const phrases = [];
  let key = '';
  let endIndex = null;
  for (const word of words.slice(
    firstIndex,
    firstIndex + MAX_NAME_WORD_COUNT,
  )) {
    if (
      endIndex !== null &&
      !NAME_SEPARATOR_PATTERN.test(text.slice(endIndex, word.startIndex))
    ) {
      break;
    }
    key += word.key;
    endIndex = word.endIndex;
    phrases.unshift({ key, endIndex, wordCount: phrases.length + 1 });
  }
  return phrases;
};

// Dutch and German join words freely: Balkontomate, tomatenzaad.
const findCropInCompound = key => {
  const stem = key.replace(SEED_SUFFIX_PATTERN, '');
  return findCropByKey(stem) ?? findCropByKey(COMPOUND_PATTERN.exec(stem)?.[1]);
};

const findInexactCrop = ({ key, wordCount }) => {
  const crop = findCropBySimilarKey(key, wordCount);
  return crop ?? (wordCount === 1 ? findCropInCompound(key) : null);
};

const matchLongestPhrase = phrases => {
  for (const phrase of phrases) {
    if (ORDINARY_WORDS.has(phrase.key)) {
      continue;
    }
    const exactCrop = findCropByKey(phrase.key);
    const crop = exactCrop ?? findInexactCrop(phrase);
    if (crop) {
      return { ...phrase, crop, isExact: exactCrop !== null };
    }
  }
  return null;
};

/** Lists every mention in `text`, and marks those that are also common words. */
export const matchCropNames = text => {
  const words = splitWords(text);
  const matches = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const { key, startIndex } = words[wordIndex];
    const phrases = listPhrases(text, words, wordIndex);
    // No name starts with a single letter, and "à juin" is not "ajuin".
    const match = key.length > 1 ? matchLongestPhrase(phrases) : null;
    if (match) {
      const { crop, endIndex, isExact } = match;
      const name = text.slice(startIndex, endIndex).toLowerCase();
      matches.push({
        mention: { crop, startIndex, endIndex, isExact },
        isHomograph: HOMOGRAPHS.has(name),
      });
    }
    wordIndex += match?.wordCount ?? 1;
  }
  return matches;
};

const isTitleStart = (text, index) => index === 0 && /[A-Z]/.test(text[index]);

/**
 * Lists the crops named in `text`, in order and without overlap. `endIndex` is
 * exclusive. `isExact` is false for a name with one wrong letter and for a
 * compound that the catalogue does not list. A name that is also a common word
 * (French "mais", German "Beet") counts only as the capitalized first word.
 */
export const findCropMentions = text =>
  matchCropNames(text)
    .filter(
      ({ mention, isHomograph }) =>
        !isHomograph || isTitleStart(text, mention.startIndex),
    )
    .map(({ mention }) => mention);
