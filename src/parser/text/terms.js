import { LANGUAGES } from '../languages';
import { getLexicon, matchPhrase } from './lexicon';
import { correctSpelling } from './spelling';
import { isCapitalized, isUpperCase, tokenize } from './tokenize';

const NO_TAGS = Object.freeze({});
const MAX_MONTH_ABBREVIATION_LENGTH = 4;
const MIN_VOTE_COUNT = 3;
const PACKET_LANGUAGE_VOTE = 0.6;

const MID_SENTENCE_TAGS = [
  'rangeTo',
  'and',
  'or',
  'depth',
  'spacing',
  'indoor',
  'outdoor',
];

const TAGS_BY_MARK = new Map([
  ['-', { rangeTo: true }],
  ['>', { rangeTo: true, minimum: true }],
  ['=', { rangeTo: true }],
  ['→', { rangeTo: true }],
  ['…', { rangeTo: true }],
  ['≥', { minimum: true }],
  ['+', { minimum: true, postfix: true }],
  ['~', { approximately: true }],
  ['±', { approximately: true }],
  ['²', { coverage: true }],
  ['°', { unit: 'degree' }],
  ['"', { unit: 'in' }],
  ["'", { unit: 'ft' }],
]);

export const hasTag = (term, tags) => tags.some(tag => term.tags[tag]);

const countVotes = tokens => {
  const votes = new Map(Object.keys(LANGUAGES).map(language => [language, 0]));
  for (const { text } of tokens) {
    const languages = getLexicon().languagesByWord.get(text);
    if (languages && text.length > 1) {
      languages.forEach(language =>
        votes.set(language, votes.get(language) + 1 / languages.size),
      );
    }
  }
  return votes;
};

const sortByVotes = (languages, votes) =>
  [...languages].sort((first, second) => votes.get(second) - votes.get(first));

/** Lists all language codes, the likeliest language of `text` first. */
export const rankLanguages = text =>
  sortByVotes(Object.keys(LANGUAGES), countVotes(tokenize(text)));

// A word or two of another language is likely a coincidence: English "large" is a
// French keyword.
const listPresentLanguages = (tokens, packetLanguages) => {
  const [packetLanguage] = packetLanguages;
  const votes = countVotes(tokens);
  const minVoteCount = Math.min(
    Math.max(...votes.values()) / 3,
    MIN_VOTE_COUNT,
  );
  votes.set(packetLanguage, votes.get(packetLanguage) + PACKET_LANGUAGE_VOTE);
  return sortByVotes(packetLanguages, votes).filter(
    language =>
      language === packetLanguage || votes.get(language) >= minVoteCount,
  );
};

// The likeliest language that knows a word decides its meaning: "lente" is a
// season in Dutch and an adjective in French.
const matchInLanguages = (tokens, index, languages) => {
  for (const language of languages) {
    const match = matchPhrase(tokens, index, language);
    if (match) {
      return match;
    }
  }
  return null;
};

const isAbbreviation = ({ tags, text }) =>
  tags.abbreviation ||
  (tags.month && text.length <= MAX_MONTH_ABBREVIATION_LENGTH);

// A month has a capital anywhere, and so has every word of a text in capitals.
const startsSentence = (term, previous) =>
  term.kind === 'word' &&
  isCapitalized(term.raw) &&
  !(term.tags.month && !previous.tags.month) &&
  !(isUpperCase(term.raw) && hasTag(term, MID_SENTENCE_TAGS));

const isAbbreviationDot = (term, previous, next) =>
  term.text === '.' &&
  previous &&
  next &&
  (':,)/'.includes(next.text) ||
    (isAbbreviation(previous) && !startsSentence(next, previous)));

/**
 * Splits `text` into terms: tokens with the `tags` that the language tables give
 * them, one term for a whole phrase. `packetLanguages` is the result of
 * `rankLanguages` for the whole packet; without it every language counts.
 */
export const readTerms = (text, packetLanguages) => {
  const printedTokens = tokenize(text);
  // A corrected word has no vote, since French "fait" resembles English "fail".
  const languages = packetLanguages
    ? listPresentLanguages(printedTokens, packetLanguages)
    : sortByVotes(Object.keys(LANGUAGES), countVotes(printedTokens));
  const tokens = correctSpelling(printedTokens, packetLanguages?.[0]);
  const terms = [];
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    const match =
      token.kind === 'number'
        ? null
        : matchInLanguages(tokens, index, languages);
    index = match?.endIndex ?? index + 1;
    const { end } = tokens[index - 1];
    terms.push({
      kind: token.kind,
      text: token.text,
      raw: text.slice(token.start, end),
      start: token.start,
      isCorrected: token.isCorrected ?? false,
      end,
      tags: match?.tags ?? TAGS_BY_MARK.get(token.text) ?? NO_TAGS,
    });
  }
  return terms.filter(
    (term, index) =>
      !isAbbreviationDot(term, terms[index - 1], terms[index + 1]),
  );
};

export const containsTag = (terms, tags) =>
  terms.some(term => hasTag(term, tags));

export const isUnknownWord = term =>
  term.kind === 'word' && term.tags === NO_TAGS;

/** Returns the first index from `startIndex` whose term fails `isSkipped`. */
export const skipTerms = (terms, startIndex, isSkipped, maxCount = 4) => {
  let index = startIndex;
  while (
    index < terms.length &&
    index - startIndex < maxCount &&
    isSkipped(terms[index])
  ) {
    index += 1;
  }
  return index;
};
