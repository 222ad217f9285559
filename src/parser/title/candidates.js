import { findCropMentions } from '../../crops';
import { LANGUAGES } from '../languages';
import { containsTag, hasTag, readTerms } from '../text/terms';
import { isCapitalized } from '../text/tokenize';
import { findLatinCrops } from './latinNames';
import { countWords, INSTRUCTION_TAGS, listPhrases } from './phrases';

const MAX_TITLE_WORD_COUNT = 6;
const MAX_TRAILING_ADJECTIVE_COUNT = 2;
const QUOTED_TEXT = /(?:^|\s)["'](\S.*\S)["'](\s+F1\b)?(?=\s|$)/;

const FILLER_TAGS = [
  ...INSTRUCTION_TAGS,
  'month',
  'descriptor',
  'type',
  'company',
  'approximately',
  'common',
  'byline',
  'article',
  'timePreposition',
  'rangeTo',
  'and',
  'indoor',
  'outdoor',
  'spacing',
];

const isLowerCaseWord = term =>
  !isCapitalized(term.raw) &&
  term.raw.length > 1 &&
  !hasTag(term, ['varietyParticle', 'cropSuffix', 'byline']);

// A name has a capital on every word, apart from adjectives in "de Milan rouge".
const isSlogan = (text, words, language) => {
  const hasAdjectives =
    LANGUAGES[language].hasTrailingAdjectives ||
    (words[0]?.tags.varietyParticle && !isCapitalized(text));
  const maxLowerCaseCount = hasAdjectives ? MAX_TRAILING_ADJECTIVE_COUNT : 0;
  return (
    countWords(text) > MAX_TITLE_WORD_COUNT ||
    words.some(({ tags }) => tags.descriptor && !tags.certification) ||
    (words.filter(isLowerCaseWord).length > maxLowerCaseCount &&
      text !== text.toLowerCase())
  );
};

export const isCropModifier = terms =>
  terms.every(term => term.tags.cropPrefix);

export const isCategory = ({ terms }) => terms.every(term => term.tags.type);

export const isPlainPhrase = candidate =>
  !candidate.latinCrops && !candidate.isFiller && !candidate.isCompany;

const describePhrase = (phrase, languages) => {
  const { text, startsLine } = phrase;
  // A name is no misspelt keyword: "Bloomwell" is not "bloom well".
  const terms = readTerms(text, languages).map(term =>
    term.isCorrected ? { ...term, tags: {} } : term,
  );
  const words = terms.filter(term => term.kind === 'word');
  const mentions = findCropMentions(text);
  const quoted = QUOTED_TEXT.exec(text);
  const hasOnlyKeywords =
    mentions.length === 0 && words.every(term => hasTag(term, FILLER_TAGS));
  return {
    ...phrase,
    terms,
    mentions,
    quotedText: quoted && quoted[1] + (quoted[2] ?? ''),
    latinCrops: findLatinCrops(text, mentions.length > 0),
    isSlogan: isSlogan(text, words, languages[0]),
    // In "Pepper (Hot)" and "Squash, Summer" the second phrase is a kind of crop.
    isFiller: hasOnlyKeywords || (!startsLine && isCropModifier(terms)),
    isCompany:
      words.length > 1 &&
      containsTag(words, ['company']) &&
      !containsTag(words, ['descriptor', 'type']),
  };
};

/**
 * Lists the phrases in `lines` that could be the name, the variety or the brand, in
 * reading order, with what is known about each.
 */
export const listCandidates = (lines, languages) =>
  listPhrases(lines, languages).map(phrase =>
    describePhrase(phrase, languages),
  );
