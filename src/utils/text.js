// Unicode decomposition leaves these letters whole.
const LETTER_REPLACEMENTS = { ß: 'ss', ø: 'o', œ: 'oe', æ: 'ae', ł: 'l' };
const PLAIN_ASCII_PATTERN = /^[\t -~]*$/;

/** Returns `text` in lower case without accents, for comparing and searching. */
export const foldText = text => {
  const lowerCaseText = text.toLowerCase();
  // Most names need nothing more, and sorting folds every one at each start.
  return PLAIN_ASCII_PATTERN.test(lowerCaseText)
    ? lowerCaseText
    : lowerCaseText
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßøœæł]/g, letter => LETTER_REPLACEMENTS[letter]);
};

/** Orders two strings by code unit, which suits ISO dates and folded text. */
export const compareStrings = (first, second) => {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
};

/** Joins the non-empty `parts` into one line of details. */
export const joinDetails = parts => parts.filter(Boolean).join(' · ');

/** Shortens `text` to `maxLength` without leaving half a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
