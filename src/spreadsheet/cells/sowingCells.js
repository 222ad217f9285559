import { readMonths, readSowingMethod } from '../../parser/readers';
import { normalizeCharacters } from '../../parser/text/normalize';
import { containsTag, hasTag, readTerms } from '../../parser/text/terms';
import { MONTH_FIELD_BY_WINDOW, SOWING_METHODS } from '../../utils/packets';
import { readFrostOffsets } from './frostCells';

const MAX_CELL_LENGTH = 200;
const SEPARATORS = [',', ';', '/', '\n'];
const METHOD_TAGS = ['indoor', 'outdoor', 'container'];
const FILLER_TAGS = ['sow', 'article', 'timePreposition'];

export const getFieldMethod = field =>
  SOWING_METHODS.find(method => MONTH_FIELD_BY_WINDOW[method] === field);

// Adjacent terms stay adjacent, so that "-8" and "0.5" keep their meaning.
const joinTerms = terms =>
  terms
    .map(({ raw, start }, index) =>
      start === terms[index - 1]?.end ? raw : ` ${raw}`,
    )
    .join('')
    .trim();

const splitClauses = terms => {
  const clauses = [[]];
  for (const term of terms) {
    const isConjunction =
      hasTag(term, ['or', 'and']) && !containsTag(clauses.at(-1), ['between']);
    if (SEPARATORS.includes(term.text) || isConjunction) {
      clauses.push([]);
    } else {
      clauses.at(-1).push(term);
    }
  }
  return clauses.filter(clause => clause.length > 0);
};

// A remark, "(after frost)" or "every 2 weeks", ends the cell and names no period.
const findRemarkIndex = terms => {
  const index = terms.findIndex(term => term.text === '(' || term.tags.every);
  const isRemark =
    index > 0 &&
    !containsTag(terms.slice(index), ['month', 'season', ...METHOD_TAGS]);
  return isRemark ? index : terms.length;
};

// French "à" is both a preposition and the end of a range.
const isFiller = term =>
  hasTag(term, FILLER_TAGS) && !hasTag(term, ['rangeTo', 'from']);

const readClause = (terms, { header, isDuration }) => {
  const timeTerms = terms.filter(
    term => !hasTag(term, METHOD_TAGS) && !isFiller(term),
  );
  // Numbers under "weeks" or "days" are a duration, never months.
  const mayHoldMonths = !isDuration || containsTag(terms, ['month']);
  const text = joinTerms(terms);
  return {
    method: readSowingMethod(text),
    isMethodFirst:
      terms.findIndex(term => hasTag(term, METHOD_TAGS)) <
      terms.findIndex(term => term.tags.month || term.kind === 'number'),
    months: mayHoldMonths ? readMonths(joinTerms(timeTerms)) : [],
    offsets: terms.some(({ kind }) => kind === 'word')
      ? readFrostOffsets(text, header)
      : null,
  };
};

// A method applies forwards in "indoors: Feb, Mar" and backwards in "Feb, Mar indoors".
const findMethod = (clauses, index) => {
  const previous = clauses.slice(0, index).findLast(({ method }) => method);
  const next = clauses.slice(index).find(({ method }) => method);
  if (next && (next === clauses[index] || !next.isMethodFirst)) {
    return next.method;
  }
  return previous?.isMethodFirst ? previous.method : null;
};

const toMonthValues = (clauses, field) => {
  const values = {};
  for (const { method, months } of clauses) {
    const monthField = MONTH_FIELD_BY_WINDOW[method] ?? field;
    values[monthField] = [...(values[monthField] ?? []), ...months];
  }
  return clauses.every(({ months }) => months.length > 0) ? values : null;
};

// Without a method, a sowing after the frost is outdoors; one before it may be either.
const toFrostValues = clauses => {
  const frostWindows = clauses.map(({ method, offsets }) =>
    offsets && (method || offsets.startWeekOffset >= 0)
      ? { method: method ?? 'outdoor', ...offsets }
      : null,
  );
  return frostWindows.every(Boolean) ? { frostWindows } : null;
};

/**
 * Reads months with methods or a remark, as in "Feb, Mar (under glass) or May
 * direct", or a list of frost windows. Returns null for any other cell.
 */
export const readSowingClauses = (cell, column) => {
  const terms =
    cell.length > MAX_CELL_LENGTH ? [] : readTerms(normalizeCharacters(cell));
  const remarkIndex = findRemarkIndex(terms);
  const hasRemark = remarkIndex < terms.length;
  const clauses = splitClauses(terms.slice(0, remarkIndex)).map(clause =>
    readClause(clause, column),
  );
  const hasSowingTerms = clauses.some(
    ({ method, offsets }) => method || offsets,
  );
  const isApplicable = hasSowingTerms
    ? column.field !== 'harvestMonths'
    : hasRemark && clauses.length > 0;
  if (!isApplicable || containsTag(terms, ['negation'])) {
    return null;
  }
  const resolvedClauses = clauses.map((clause, index) => ({
    ...clause,
    method: findMethod(clauses, index) ?? getFieldMethod(column.field),
  }));
  const values =
    toFrostValues(resolvedClauses) ??
    toMonthValues(resolvedClauses, column.field);
  return values && { values, isKeptInNotes: hasRemark };
};
