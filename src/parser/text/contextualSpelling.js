// A short word is one letter away from many others, so it is corrected only to a
// keyword that its neighbours call for.
import { distance } from 'fastest-levenshtein';
import { getLexicon, matchPhrase } from './lexicon';
import {
  findConfusedWord,
  isKnownWord,
  listSimilarWords,
} from './similarWords';

const MIN_WORD_LENGTH = 3;
const MAX_PHRASE_REACH = 2;
const LABEL_TAGS = [
  'sow',
  'harvest',
  'depth',
  'row',
  'germinate',
  'thin',
  'spacing',
];

export const getMonth = word => getLexicon().monthByWord.get(word);

export const getWordTags = (text, language) =>
  matchPhrase([{ text }], 0, language)?.tags ?? {};

const listMonthWords = () => [...getLexicon().monthByWord.keys()];

/** Finds the number of the month that `word` is one letter away from, if any. */
const guessMonth = word => {
  const confusedMonth = getMonth(findConfusedWord(word));
  if (confusedMonth || isKnownWord(word)) {
    return confusedMonth;
  }
  const similarWords = listMonthWords().filter(
    other => distance(other, word) === 1,
  );
  // "Juy" lost a letter of "July" more likely than it misread one of "Jun".
  const longerWords = similarWords.filter(other => other.length > word.length);
  const months = (longerWords.length > 0 ? longerWords : similarWords).map(
    getMonth,
  );
  return new Set(months).size === 1 ? months[0] : null;
};

/** Corrects a word that resembles a month and is in a range with one. */
export const correctMonth = (tokens, index, language) => {
  const { text } = tokens[index];
  const isInRange = [-1, 1].some(step => {
    const [separator, other] = [tokens[index + step], tokens[index + 2 * step]];
    return (
      other?.kind === 'word' &&
      ('-/'.includes(separator.text) ||
        getWordTags(separator.text, language).rangeTo) &&
      getMonth(getMonth(other.text) ? other.text : findConfusedWord(other.text))
    );
  });
  const month =
    isInRange &&
    text.length >= MIN_WORD_LENGTH &&
    !getMonth(text) &&
    guessMonth(text);
  return month
    ? listMonthWords().find(
        word =>
          getMonth(word) === month &&
          (!language || getWordTags(word, language).month),
      )
    : null;
};

// "Packed far 2027", "Raw spacing"
const completesPhrase = (word, tokens, index, language) => {
  const earlier = tokens.slice(Math.max(index - MAX_PHRASE_REACH, 0), index);
  const later = tokens.slice(index + 1, index + 1 + MAX_PHRASE_REACH);
  const nearby = [...earlier, { ...tokens[index], text: word }, ...later];
  return nearby.slice(0, earlier.length + 1).some((_, startIndex) => {
    const endIndex = matchPhrase(nearby, startIndex, language)?.endIndex;
    return endIndex > earlier.length && endIndex - startIndex > 1;
  });
};

// "10 fo 21", "April ta May"
const joinsRange = (tags, previous, next) =>
  tags.rangeTo &&
  ((previous?.kind === 'number' && next?.kind === 'number') ||
    (getMonth(previous?.text) && getMonth(next?.text)));

const fitsContext = (word, tokens, index, language) => {
  const [previous, { text }, next] = [
    tokens[index - 1],
    tokens[index],
    tokens[index + 1],
  ];
  const tags = getWordTags(word, language);
  if (joinsRange(tags, previous, next)) {
    return text.length > 1;
  }
  // A different first letter too often gives another real word.
  if (text.length < MIN_WORD_LENGTH || text[0] !== word[0]) {
    return false;
  }
  // "7 dayz", "Deptb: 1 cm", "Saw March-May"
  const isUnit = tags.unit && previous?.kind === 'number';
  const isLabel =
    !previous &&
    (next?.text === ':' || getMonth(next?.text)) &&
    LABEL_TAGS.some(tag => tags[tag]);
  return isUnit || isLabel || completesPhrase(word, tokens, index, language);
};

/** Finds the keyword that the unknown word `tokens[index]` stands for, if any. */
export const findExpectedWord = (tokens, index, language) => {
  const { text } = tokens[index];
  return listSimilarWords(text).find(
    word =>
      word.length === text.length && fitsContext(word, tokens, index, language),
  );
};
