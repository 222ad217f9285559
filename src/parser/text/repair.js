import { addLeadingZeros } from './normalize';

const DIGIT_BY_LETTER = { l: '1', I: '1', '|': '1', O: '0', o: '0', S: '5' };

// A short run of digits and of letters that resemble digits, such as "l5" or "2O".
const DIGIT_LIKE_RUN =
  /(^|[\s(:x/-])([\dlI|OoS][\dlI|Oo.,]{0,5})(?=$|[\s)°"/-]|[cm]m\b|g\b)/g;
const LONE_ONE_BEFORE_UNIT =
  /(^|[\s(:-])[lI|](?= ?(?:[cm]m|inch|g)\b|[/-]\d|")/g;
const SPLIT_DECIMAL = /\b(0[.,](?= \d)|\d[.,](?= 5 ?cm)) /g;
// French writes 1.5 m as "1m50".
const METRES_WITH_CENTIMETRES = /\b(\d)m(\d[05])\b/g;
const MISREAD_CENTIMETRES = /(\d ?)(?:crn|[eo¢]c?m|cni)\b/g;
const DIGIT_LETTER_WITH_CENTIMETRES = /\b([SlI])[ce]m\b/g;
const MISREAD_DEGREE_SIGN = /(\d ?|^(?=\*))["*'?o](?= ?[CF]\b)/g;
const LOST_SPACE_BEFORE_CAPITAL = /([a-zà-ÿ]{2})(?=[A-Z][a-zà-ÿ]{2})/g;
const LOST_SPACE_BEFORE_CROSS = /(m|in|ft)x(?=\d)/g;
const LOST_SLASH_IN_DATE = /\b(0[1-9]|1[0-2])[17]?(20[2-4]\d)\b/g;
// Strokes read as digits: "V11", "1X", "111-V".
const MISREAD_ROMAN_NUMERAL =
  /\b(?:[VX][1l|]{1,3}|[1l|][VX]|(?:11|[1Il]{3})(?= ?- ?[IVX]))(?![\w.,])/g;
const MISREAD_GERMAN_SEED_UNIT = /(\d ?)Kom\b/g;
const DOUBLED_FIVE = /\bS5(?= ?[cm]m)/g;
// "½" and "¼" read as "V2" and "Va".
const MISREAD_FRACTION = /\b[VY]([248]|a(?=[ "]))(?= ?(?:"|in\b|inch|cm))/g;
const ZERO_IN_WORD = /(^|[^\d.,])0(?=[A-Za-z]{2}|[wW]\b)/g;
const ONE_IN_WORD = /([A-Za-z]{2})1(?=[a-z]{3})/g;

const ZERO_AMONG_CAPITALS = /\b[A-Z0]*[A-Z]{3}[A-Z0]*\b|\b0(?=[a-z]{3})/g;
const LETTER_SPACED_WORD = /^(?:[A-ZÀ-Þ] ){3,}[A-ZÀ-Þ]$/;

const repairDigits = (match, boundary, run) =>
  /\d/.test(run)
    ? boundary + run.replace(/[lI|OoS]/g, letter => DIGIT_BY_LETTER[letter])
    : match;

/** Undoes the errors that text recognition makes in numbers, units and spaces. */
export const repairRecognitionErrors = text =>
  addLeadingZeros(text)
    .replace(ZERO_IN_WORD, '$1o')
    .replace(ONE_IN_WORD, '$1l')
    .replace(MISREAD_DEGREE_SIGN, '$1°')
    .replace(LOST_SPACE_BEFORE_CROSS, '$1 x ')
    .replace(LOST_SLASH_IN_DATE, '$1/$2')
    .replace(MISREAD_ROMAN_NUMERAL, numeral => numeral.replace(/[1l|]/g, 'I'))
    .replace(MISREAD_GERMAN_SEED_UNIT, '$1Korn')
    .replace(DOUBLED_FIVE, '5')
    .replace(MISREAD_FRACTION, (match, digit) => `1/${digit.replace('a', '4')}`)
    .replace(DIGIT_LIKE_RUN, repairDigits)
    .replace(MISREAD_CENTIMETRES, '$1cm')
    .replace(
      DIGIT_LETTER_WITH_CENTIMETRES,
      (match, letter) => `${DIGIT_BY_LETTER[letter]}cm`,
    )
    .replace(LONE_ONE_BEFORE_UNIT, (match, boundary) => `${boundary}1`)
    .replace(SPLIT_DECIMAL, '$1')
    .replace(METRES_WITH_CENTIMETRES, '$1.$2 m')
    .replace(LOST_SPACE_BEFORE_CAPITAL, '$1 ');

/** Undoes the errors that display type causes: "T0MAT0" and "C A R R O T". */
export const repairTitle = text =>
  text
    .replace(LETTER_SPACED_WORD, word => word.replace(/ /g, ''))
    .replace(ZERO_AMONG_CAPITALS, word => word.replace(/0/g, 'O'));
