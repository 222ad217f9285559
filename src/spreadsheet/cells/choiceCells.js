import {
  findConcept,
  normalizeWords,
  TYPE_TERMS,
  VALUE_TERMS,
} from '../vocabulary';
import { toResult } from './results';

const YES_PATTERN = /^(1([.,]0+)?|[+*×✓✔✅☑●•]\ufe0f?)$/;
const NO_PATTERN = /^(0([.,]0+)?|[☐✗✘❌]\ufe0f?)$/;

export const readBoolean = cell => {
  const words = normalizeWords(cell);
  if (YES_PATTERN.test(cell) || VALUE_TERMS.yes.matches(words)) {
    return true;
  }
  return NO_PATTERN.test(cell) || VALUE_TERMS.no.matches(words) ? false : null;
};

export const readTypeCell = (cell, { field }) =>
  toResult(field, findConcept(TYPE_TERMS, normalizeWords(cell)));

/** Reads a stock word, or yes and no under "In stock" or under "Used up". */
export const readStatusCell = (cell, { field }) => {
  const answer = readBoolean(cell);
  if (answer !== null) {
    const isUsedUp = answer === (field === 'usedUp');
    return toResult('status', isUsedUp ? 'usedUp' : 'inStock');
  }
  const words = normalizeWords(cell);
  if (VALUE_TERMS.amount.matches(words)) {
    return { values: { status: 'inStock' }, isKeptInNotes: true };
  }
  const status = ['inStock', 'usedUp'].find(key =>
    VALUE_TERMS[key].matches(words),
  );
  return toResult('status', status ?? null);
};
