import { CROPS, findCropMentions } from '../../crops';
import { foldText } from '../../utils/text';
import { containsTag, hasTag, readTerms } from '../text/terms';
import { isCapitalized, isUpperCase, LETTER } from '../text/tokenize';
import { groupValues } from '../values';

const MAX_LINE_COUNT = 40;
const MAX_LINE_LENGTH = 160;
const MAX_TITLE_WORD_COUNT = 6;
const SAME_SIZE_TOLERANCE = 0.13;

const PART_SEPARATOR = /[,;:|•·!?()]|\s[-/]\s/;
const QUOTED_TEXT = /(?:^|\s)["'](\S.*\S)["'](\s+F1\b)?(?=\s|$)/;
const LEADING_ITEM_NUMBER =
  /^(?:(?:No|Nr|Art)\.? ?)?[#A-Z]?\d[\d./-]{2,}[A-Z]?\s+/;
const PRICE_OR_ADDRESS =
  /[£$€%@]|\b(?:CHF|EUR)\b|www\.|\.(?:com|nl|de|fr|be|uk)\b|^\d+ ?p$/i;
const TRAILING_PRICE = /\s(?:[£$€] ?[\d.,]+|[\d.,]+ ?€)$/;
const WORD_OF_THREE_LETTERS = new RegExp(`[${LETTER}]{3}`);
const STRAY_EDGES = new RegExp(`^[^${LETTER}\\d"']+|[^${LETTER}\\d"'.]+$`, 'g');
const LATIN_BINOMIAL =
  /^[A-Z][a-z]+(?:a|um|us|is|ys|on|x) (?:x )?[a-z]+(?:a|um|us|is|ens|ans|ii|ae|or|oides)\b/;
const INSTRUCTION_TAGS = [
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

export const isSameSize = (first, second) =>
  Math.abs(first.fontSize - second.fontSize) <=
  Math.max(first.fontSize, second.fontSize) * SAME_SIZE_TOLERANCE;

let cropsByGenus;

const getLatinWords = text =>
  foldText(text)
    .replace(/ [x×] /, ' ')
    .split(' ');

/** Lists the catalogue's crops of the species in `text`; null unless it is a Latin name. */
const findLatinCrops = (text, mention) => {
  cropsByGenus ??= CROPS.reduce((map, crop) => {
    const [genus] = getLatinWords(crop.latinName);
    return map.set(genus, [...(map.get(genus) ?? []), crop]);
  }, new Map());
  const [genus, species] = getLatinWords(text);
  const genusCrops = species ? cropsByGenus.get(genus) : undefined;
  const crops =
    genusCrops?.filter(crop => getLatinWords(crop.latinName)[1] === species) ??
    [];
  // A genus may be the common name too: "Cosmos Purity", "Zinnia géant".
  const isLatin =
    crops.length > 0 ||
    (genusCrops && !mention) ||
    (LATIN_BINOMIAL.test(text) && (!mention || genusCrops));
  return isLatin ? crops : null;
};

/** Cuts `text` where an instruction, a quantity or a date starts. */
const removeInstructions = (text, languages) => {
  const items = groupValues(readTerms(text, languages), text, {});
  const isFact = (item, index) =>
    item.isValue && item.kind !== 'period'
      ? !(
          item.kind === 'duration' &&
          items[index - 1]?.tags.varietyParticle &&
          !items[index - 1].tags.unit
        )
      : hasTag(item, INSTRUCTION_TAGS) &&
        items
          .slice(index + 1, index + 5)
          .some(
            other =>
              other.isValue || (other.kind === 'number' && item.tags.reference),
          );
  const fact = items.find(isFact);
  if (!fact) {
    return { text, isCut: false };
  }
  return { text: text.slice(0, (fact.firstTerm ?? fact).start), isCut: true };
};

const isSlogan = (text, words, languages) => {
  const lowerCaseWords = words.filter(
    term =>
      !isCapitalized(term.raw) &&
      term.raw.length > 1 &&
      !hasTag(term, ['varietyParticle', 'cropSuffix', 'byline']),
  );
  // French varieties, like French sentences, are mostly in lower case.
  const maxLowerCaseCount =
    languages[0] === 'fr' || /^d[eu'] ?/.test(text) ? 2 : 0;
  return (
    countWords(text) > MAX_TITLE_WORD_COUNT ||
    containsTag(words, ['descriptor']) ||
    (lowerCaseWords.length > maxLowerCaseCount && text !== text.toLowerCase())
  );
};

const isFiller = term =>
  hasTag(term, [
    'month',
    'descriptor',
    'type',
    'company',
    'approximately',
    'contents',
    'common',
    'byline',
    'article',
    'timePreposition',
    'rangeTo',
    'and',
    'sow',
    'harvest',
    'indoor',
    'outdoor',
    'size',
    'reference',
    'bestBefore',
    'germinate',
    'depth',
    'spacing',
    'transplant',
  ]);

export const isCropModifier = terms =>
  terms.every(term => term.tags.cropPrefix);

const describePart = (text, line, languages) => {
  // A name is no misspelt keyword: "Bloomwell" is not "bloom well".
  const terms = readTerms(text, languages).map(term =>
    term.isCorrected ? { ...term, tags: {} } : term,
  );
  const words = terms.filter(term => term.kind === 'word');
  const mentions = findCropMentions(text);
  const quoted = QUOTED_TEXT.exec(text);
  return {
    text,
    terms,
    mentions,
    fontSize: line.fontSize,
    lineIndex: line.index,
    quotedText: quoted && quoted[1] + (quoted[2] ?? ''),
    latinCrops: findLatinCrops(text, mentions[0]),
    isSlogan: isSlogan(text, words, languages),
    // In "Pepper (Hot)" and "Squash, Summer" the second part is a kind of crop.
    isFiller:
      (words.every(isFiller) && mentions.length === 0) ||
      (!line.text.startsWith(text) && isCropModifier(terms)),
    isCompany:
      words.length > 1 &&
      containsTag(words, ['company']) &&
      !containsTag(words, ['descriptor', 'type']),
  };
};

const isPhrase = text =>
  (WORD_OF_THREE_LETTERS.test(text) ||
    text === 'F1' ||
    findCropMentions(text).length > 0) &&
  !PRICE_OR_ADDRESS.test(text);

const splitLine = (line, languages) => {
  const { text, isCut } = removeInstructions(
    line.text.slice(0, MAX_LINE_LENGTH),
    languages,
  );
  const texts = text.split(PART_SEPARATOR);
  return texts.flatMap((part, index) => {
    const phrase = part
      .trim()
      .replace(LEADING_ITEM_NUMBER, '')
      .replace(TRAILING_PRICE, '')
      .replace(STRAY_EDGES, '');
    if (!isPhrase(phrase)) {
      return [];
    }
    const candidate = describePart(phrase, line, languages);
    // What precedes a measurement describes it: "Up to 3 m", "Net weight 2 g".
    const isDescription =
      isCut && index === texts.length - 1 && candidate.mentions.length === 0;
    return isDescription ? [] : [{ ...candidate, isCut }];
  });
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
  const isSimilar =
    !line.fontSize ||
    Math.min(previous.fontSize, line.fontSize) >
      Math.max(previous.fontSize, line.fontSize) * 0.75;
  return spansBothLines && isSimilar ? text : null;
};

/**
 * Lists the phrases in `lines` that could be the name, the variety or the brand, in
 * reading order, with what is known about each.
 */
export const listCandidates = (lines, languages) => {
  const joinedLines = [];
  for (const line of lines.slice(0, MAX_LINE_COUNT)) {
    const previous = joinedLines.at(-1);
    const text =
      previous &&
      previous.text.length + line.text.length < MAX_LINE_LENGTH &&
      joinWrappedTitle(previous, line);
    if (text) {
      previous.text = text;
    } else {
      joinedLines.push({ ...line, index: joinedLines.length });
    }
  }
  return joinedLines.flatMap(line => splitLine(line, languages));
};
