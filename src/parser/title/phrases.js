import { findCropMentions } from '../../crops';
import { repairTitle } from '../text/repair';
import { hasTag, readTerms } from '../text/terms';
import { isCapitalized, isUpperCase, LETTER } from '../text/tokenize';
import { groupValues } from '../values';

// A title is short and near the top, so these bound the work.
const MAX_LINE_COUNT = 40;
const MAX_LINE_LENGTH = 160;
const MAX_LABEL_DISTANCE = 4;
const MIN_WRAPPED_SIZE_RATIO = 0.75;

const PHRASE_SEPARATOR = /[,;:|•·!?()]|\s[-/]\s|\/(?=[A-Z][A-Za-z]{2})/;
const LEADING_ITEM_NUMBER =
  /^(?:(?:No|Nr|Art)\.? ?)?[#A-Z]?\d[\d./-]{2,}[A-Z]?\s+/;
const VARIETY_LABEL = /^(?:var|cv)\. /i;
const TRAILING_PRICE = /\s(?:[£$€] ?[\d.,]+|[\d.,]+ ?€)$/;
const STRAY_EDGES = new RegExp(`^[^${LETTER}\\d"']+|[^${LETTER}\\d"'.]+$`, 'g');
const PRICE = /[£$€%]|\b(?:CHF|EUR)\b/i;
const WEB_ADDRESS = /@|www\.|\.(?:com|nl|de|fr|be|uk)\b/i;
const WORD_OF_THREE_LETTERS = new RegExp(`[${LETTER}]{3}`);

export const INSTRUCTION_TAGS = [
  'sow',
  'harvest',
  'transplant',
  'depth',
  'rowSpacing',
  'plantSpacing',
  'germinate',
  'bestBefore',
  'packedFor',
  'packed',
  'contents',
  'size',
  'row',
  'reference',
];

export const countWords = text => text.split(' ').filter(Boolean).length;

// A month or a duration may be part of a variety: "May Queen", "de 18 jours".
const startsInstruction = (item, index, items) => {
  if (item.isValue) {
    const isInVariety =
      item.kind === 'duration' &&
      items[index - 1]?.tags.varietyParticle &&
      !items[index - 1].tags.unit;
    return item.kind !== 'period' && !isInVariety;
  }
  const isItsValue = other =>
    other.isValue || (item.tags.reference && other.kind === 'number');
  return (
    hasTag(item, INSTRUCTION_TAGS) &&
    items.slice(index + 1, index + 1 + MAX_LABEL_DISTANCE).some(isItsValue)
  );
};

const trimPhrase = text =>
  text
    .trim()
    .replace(LEADING_ITEM_NUMBER, '')
    .replace(VARIETY_LABEL, '')
    .replace(TRAILING_PRICE, '')
    .replace(STRAY_EDGES, '');

const isPhrase = text =>
  (WORD_OF_THREE_LETTERS.test(text) ||
    text === 'F1' ||
    findCropMentions(text).length > 0) &&
  !PRICE.test(text) &&
  !WEB_ADDRESS.test(text);

const splitLine = ({ text, fontSize }, lineIndex, languages) => {
  const instruction = groupValues(readTerms(text, languages), text, {}).find(
    startsInstruction,
  );
  const parts = text
    .slice(0, (instruction?.firstTerm ?? instruction)?.start)
    .split(PHRASE_SEPARATOR)
    .map(trimPhrase);
  // What leads up to a measurement describes it: "Up to 3 m", "Net weight 2 g".
  if (instruction && findCropMentions(parts.at(-1)).length === 0) {
    parts.pop();
  }
  return parts.filter(isPhrase).map(part => ({
    text: part,
    fontSize,
    lineIndex,
    startsLine: part === parts[0],
    isWholeLine: parts.length === 1 && !instruction,
    precedesInstruction: Boolean(instruction),
  }));
};

// A title may wrap: "Vingerhoeds-" / "kruid", "Sweet" / "Pea".
const joinWrappedTitle = (previous, line) => {
  if (previous.text.endsWith('-')) {
    const isOneWord = !isCapitalized(line.text) || isUpperCase(line.text);
    return (isOneWord ? previous.text.slice(0, -1) : previous.text) + line.text;
  }
  const text = `${previous.text} ${line.text}`;
  const spansBothLines = findCropMentions(text).some(
    ({ startIndex, endIndex, isExact }) =>
      isExact && startIndex < previous.text.length && endIndex === text.length,
  );
  const sizes = [previous.fontSize, line.fontSize];
  const isSimilar =
    Math.min(...sizes) >= Math.max(...sizes) * MIN_WRAPPED_SIZE_RATIO;
  return spansBothLines && isSimilar ? text : null;
};

/** Splits `lines` into the phrases that are no instruction, price or address. */
export const listPhrases = (lines, languages) => {
  const joinedLines = [];
  for (const { text, fontSize } of lines.slice(0, MAX_LINE_COUNT)) {
    const line = {
      text: repairTitle(text.slice(0, MAX_LINE_LENGTH)),
      fontSize,
    };
    const previous = joinedLines.at(-1);
    const joinedText = previous && joinWrappedTitle(previous, line);
    if (joinedText) {
      previous.text = joinedText.slice(0, MAX_LINE_LENGTH);
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines.flatMap((line, index) =>
    splitLine(line, index, languages),
  );
};
