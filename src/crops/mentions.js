import { foldText } from '../utils/text';
import matching from './data/matching.json';
import { findCropByKey, findCropBySimilarKey } from './nameIndex';

// Digits belong to a word because recognition confuses them with letters.
const WORD_PATTERN = /[0-9A-Za-zÀ-ÖØ-öø-ž\u0300-\u036f]+/g;
const NAME_SEPARATOR_PATTERN = /^(\s*[-‐‑]\s*|\s+|['’]\s?)$/;
const MAX_NAME_WORD_COUNT = 5;
const SEED_SUFFIX_PATTERN = /(samen|saatgut|zaad|zaden)$/;
const COMPOUND_PATTERN = new RegExp(
  `^[a-z]{3,}?(${matching.compoundHeads.join('|')})$`,
);
const HOMOGRAPHS = new Set(matching.homographs);
const ORDINARY_WORDS = new Set(matching.ordinaryWords);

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
  if (ORDINARY_WORDS.has(key)) {
    return null;
  }
  const crop = findCropBySimilarKey(key, wordCount);
  return crop ?? (wordCount === 1 ? findCropInCompound(key) : null);
};

const matchLongestPhrase = phrases => {
  for (const phrase of phrases) {
    const exactCrop = findCropByKey(phrase.key);
    const crop = exactCrop ?? findInexactCrop(phrase);
    if (crop) {
      return { ...phrase, crop, isExact: exactCrop !== null };
    }
  }
  return null;
};

/**
 * Lists the crops named in `text`, in order and without overlap. `endIndex` is
 * exclusive. `isExact` is false for a name with one wrong letter and for a
 * compound that the catalogue does not list.
 */
export const findCropMentions = text => {
  const words = splitWords(text);
  const mentions = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const { startIndex } = words[wordIndex];
    const match = matchLongestPhrase(listPhrases(text, words, wordIndex));
    if (match) {
      const { crop, endIndex, isExact } = match;
      const name = text.slice(startIndex, endIndex).toLowerCase();
      // Inside a sentence, "mais" and "rue" are French words and not crops.
      if (wordIndex === 0 || !HOMOGRAPHS.has(name)) {
        mentions.push({ crop, startIndex, endIndex, isExact });
      }
    }
    wordIndex += match?.wordCount ?? 1;
  }
  return mentions;
};
