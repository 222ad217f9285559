import { hasTag, readTerms } from './text/terms';
import { isCapitalized } from './text/tokenize';
import { groupValues } from './values';

// Bounds the work of the extractors, which search within a sentence.
const MAX_SENTENCE_LENGTH = 80;
const MAX_LABEL_LENGTH = 3;
const SENTENCE_ENDS = ['.', '!', '?', ';', '•', '·', '|'];
const CLAUSE_MARKS = [',', '(', ')', '-', '/'];

const splitSentences = items => {
  const sentences = [[]];
  for (const item of items) {
    const isEnd = SENTENCE_ENDS.includes(item.text);
    if (isEnd || sentences.at(-1).length === MAX_SENTENCE_LENGTH) {
      sentences.push([]);
    }
    if (!isEnd) {
      sentences.at(-1).push(item);
    }
  }
  return sentences.filter(sentence => sentence.length > 0);
};

const isInnerHyphen = (items, index) =>
  items[index].text === '-' && items[index - 1]?.end === items[index].start;

// Brackets around a lone measurement open no clause: "cover thinly (5 mm) with soil".
const enclosesMeasurement = (items, index) =>
  items[index]?.text === '(' &&
  items[index + 1]?.unit &&
  items[index + 2]?.text === ')';

const removeMeasurementBrackets = items =>
  items.filter(
    (_, index) =>
      !enclosesMeasurement(items, index) &&
      !enclosesMeasurement(items, index - 2),
  );

// Recognition may join neighbouring cells: "Depth: 1 cm Frost hardy: no".
const opensLabel = (items, index) =>
  items[index - 1]?.isValue &&
  items[index].kind === 'word' &&
  isCapitalized(items[index].raw) &&
  items
    .slice(index + 1, index + 1 + MAX_LABEL_LENGTH)
    .find(item => item.kind !== 'word')?.text === ':';

// A separator opens its clause, so that "or" and "then" remain visible there.
const splitClauses = items => {
  const clauses = [[]];
  items.forEach((item, index) => {
    const isSeparator =
      (CLAUSE_MARKS.includes(item.text) && !isInnerHyphen(items, index)) ||
      hasTag(item, ['and', 'or', 'clauseBreak']) ||
      opensLabel(items, index);
    if (isSeparator && clauses.at(-1).some(({ kind }) => kind !== 'mark')) {
      clauses.push([]);
    }
    clauses.at(-1).push(item);
  });
  return clauses;
};

/**
 * Splits a paragraph into sentences `{items, clauses}`. An item is a term or a
 * value, and a clause is a list of items.
 */
export const readSentences = (paragraph, languages, options) =>
  splitSentences(
    removeMeasurementBrackets(
      groupValues(readTerms(paragraph, languages), paragraph, options),
    ),
  ).map(items => ({
    items,
    clauses: splitClauses(items),
  }));

/** Lists every value of `kind` with its sentence, its clause and its index there. */
export const listValues = (sentences, kind) =>
  sentences.flatMap((sentence, sentenceIndex) =>
    sentence.clauses.flatMap(clause =>
      clause.flatMap((value, index) =>
        value.kind === kind
          ? [
              {
                value,
                index,
                clause,
                sentence,
                previousSentence: sentences[sentenceIndex - 1],
              },
            ]
          : [],
      ),
    ),
  );
