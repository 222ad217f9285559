import { isSouthernHemisphere } from '../planning/frostWindows';
import { truncateText } from '../utils/text';
import { extractGerminationDays } from './fields/germinationDays';
import { extractLengths } from './fields/lengths';
import { extractDates, extractQuantity } from './fields/packaging';
import { extractTemperatures } from './fields/temperatures';
import { extractType } from './fields/type';
import { extractWindows } from './fields/windows';
import { arrangeSide, readParagraphs } from './layout';
import { readSentences } from './sentences';
import { rankLanguages } from './text/terms';
import { extractTitle } from './title';

const MAX_SHORT_TEXT_LENGTH = 80;
const MAX_RAW_TEXT_LENGTH = 10000;
const MONTH_DAY = /^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;
const DEFAULT_FIRST_FROST_MONTH = { northern: 10, southern: 4 };

const toFieldText = (text, maxLength) =>
  truncateText(text ?? '', maxLength).trim() || null;

const getSideText = ({ rows, edgeLines }) =>
  [
    ...rows.map(row => row.map(line => line.text).join('  ')),
    ...edgeLines.map(line => line.text),
  ].join('\n');

const getCalendarOptions = frostDates => {
  const isSouthern = isSouthernHemisphere(frostDates);
  const firstFrostMonth = frostDates.firstFrostDate
    ? Number(frostDates.firstFrostDate.slice(0, 2))
    : DEFAULT_FIRST_FROST_MONTH[isSouthern ? 'southern' : 'northern'];
  return { isSouthern, firstFrostMonth };
};

// A name such as "May Queen" or "de 18 jours" must not be read as an instruction.
const createNameRemover = ({ variety, brand }) => {
  const patterns = [variety, brand]
    .filter(name => name?.includes(' '))
    .map(name => new RegExp(name.replace(REGEXP_SYNTAX, '\\$&'), 'gi'));
  return text =>
    patterns.reduce((rest, pattern) => rest.replace(pattern, ''), text).trim();
};

/**
 * Reads the recognized lines (`{text, frame?}`) of a packet's two sides into packet
 * fields. A field that the packet does not clearly state is null or []; `type` is
 * null only when `name` is. The frost dates (`MM-DD`, optional) turn `frostWindows`
 * into months.
 */
export const parsePacket = ({
  frontLines,
  backLines,
  lastFrostDate,
  firstFrostDate,
} = {}) => {
  const frostDates = {
    lastFrostDate: MONTH_DAY.test(lastFrostDate) ? lastFrostDate : null,
    firstFrostDate: MONTH_DAY.test(firstFrostDate) ? firstFrostDate : null,
  };
  const [front, back] = [frontLines, backLines].map(arrangeSide);
  const rawText = [front, back].map(getSideText).join('\n\n');
  const languages = rankLanguages(rawText);
  const title = extractTitle(front.rows.flat(), back.rows.flat(), languages);
  const removeNames = createNameRemover(title);
  const calendarOptions = getCalendarOptions(frostDates);
  const sentences = [front, back]
    .flatMap(side => readParagraphs(side, languages, removeNames))
    .flatMap(paragraph => readSentences(paragraph, languages, calendarOptions));

  return {
    name: toFieldText(title.name, MAX_SHORT_TEXT_LENGTH),
    variety: toFieldText(title.variety, MAX_SHORT_TEXT_LENGTH),
    brand: toFieldText(title.brand, MAX_SHORT_TEXT_LENGTH),
    ...extractType(title, sentences),
    ...extractWindows(sentences, frostDates),
    ...extractLengths(sentences),
    ...extractTemperatures(sentences),
    daysToGerminate: extractGerminationDays(sentences),
    ...extractDates(sentences),
    quantityNote: toFieldText(
      extractQuantity(sentences),
      MAX_SHORT_TEXT_LENGTH,
    ),
    rawScanText: toFieldText(rawText, MAX_RAW_TEXT_LENGTH),
  };
};
