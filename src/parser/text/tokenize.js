import { foldText } from '../../utils/text';

export const LETTER = 'A-Za-zÀ-ÖØ-öø-ž';

const TOKEN = new RegExp(`([${LETTER}]+)|(\\d+(?:[.,]\\d+)?)|\\n|\\S`, 'g');
const ASCII_WORD = /^[a-z]+$/;

const foldWord = word => {
  const lowerCase = word.toLowerCase();
  return ASCII_WORD.test(lowerCase) ? lowerCase : foldText(word);
};

const isElision = (token, previous) =>
  token.text === "'" &&
  previous?.kind === 'word' &&
  previous.end === token.start;

/**
 * Splits `text` into tokens `{kind, text, raw, start, end}`. `kind` is 'word',
 * 'number' or 'mark', and `text` is `raw` without case and accents. An apostrophe
 * that follows a letter is dropped, so "d'avril" gives two words.
 */
export const tokenize = text => {
  const tokens = [];
  for (const match of text.matchAll(TOKEN)) {
    const [raw, word, number] = match;
    const token = {
      kind: (word && 'word') || (number && 'number') || 'mark',
      text: word ? foldWord(word) : raw,
      raw,
      start: match.index,
      end: match.index + raw.length,
    };
    if (!isElision(token, tokens[tokens.length - 1])) {
      tokens.push(token);
    }
  }
  return tokens;
};

export const isCapitalized = text => text[0] !== text[0].toLowerCase();

export const isUpperCase = text =>
  text === text.toUpperCase() && text !== text.toLowerCase();
