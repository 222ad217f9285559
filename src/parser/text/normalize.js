const DASHES = /[‐-―−]/g;
const DOUBLE_QUOTES = /[“”„″«»]|['’′]{2}/g;
const SINGLE_QUOTES = /[‘’‚′`´]/g;
const DEGREE_SIGNS = /[º˚]/g;
const VULGAR_FRACTIONS = /[¼-¾⅐-⅞]/g;
const LIGATURES_AND_SIGNS = /[ﬀ-ﬄĲĳ℃℉Ⅰ-Ⅻ]/g;
const DOTTED_RANGE = /(\w)\.{2,3}(?=\w)/g;
const DOT_LEADER = /(?:[._·…] ?){4,}/g;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\x00-\x09\x0b-\x1f]/g;
const HORIZONTAL_SPACE = /[^\S\n]+/g;
const MISSING_LEADING_ZERO = /(^|[\s(:-])\.(?=\d)/g;

/** Reduces the typographic variants of a character to one form. */
export const normalizeCharacters = text =>
  text
    .normalize('NFC')
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(DASHES, '-')
    .replace(DOUBLE_QUOTES, '"')
    .replace(SINGLE_QUOTES, "'")
    .replace(DEGREE_SIGNS, '°')
    .replace(LIGATURES_AND_SIGNS, sign => sign.normalize('NFKC'))
    .replace(VULGAR_FRACTIONS, fraction => ` ${fraction.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/×/g, 'x')
    .replace(DOT_LEADER, ': ')
    .replace(DOTTED_RANGE, '$1-')
    .replace(HORIZONTAL_SPACE, ' ')
    .trim();

export const addLeadingZeros = text =>
  text.replace(MISSING_LEADING_ZERO, (match, boundary) => `${boundary}0.`);
