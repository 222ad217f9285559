// A spreadsheet evaluates text that starts with = + - or @, and turns 1/2, 3-4,
// 007 and 1E5 into dates and numbers. A leading apostrophe prevents both. Text
// that already has that shape behind apostrophes gets one more, so that removing
// one always restores it.
const UNSAFE_PATTERN =
  /^'*([=+\-@\t\r–—/?]|\d+([-/.:]\d+)+$|0\d+$|\d+e\d+$|\d{12,}$)/i;

export const escapeCell = text =>
  UNSAFE_PATTERN.test(text) ? `'${text}` : text;

export const unescapeCell = cell =>
  cell.startsWith("'") && UNSAFE_PATTERN.test(cell) ? cell.slice(1) : cell;
