// Each language lists comma-separated terms for a concept. Terms are in the form
// that normalizeWords gives, and `*` stands for any letters within one word.
import { foldText } from '../../utils/text';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { nl } from './nl';

const VOCABULARIES = { en, nl, de, fr };

/** Gives `soil temp degree f` for `soilTemp (°F)`. */
export const normalizeWords = text =>
  foldText(text.replace(/[a-z](?=[A-Z])/g, '$& '))
    .replace(/%/g, ' percent ')
    .replace(/#/g, ' number ')
    .replace(/[°º]/g, ' degree ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

const compileTerms = termLists => {
  const source = termLists
    .flatMap(terms => terms.split(','))
    .map(term => term.trim())
    .sort((first, second) => second.length - first.length)
    .join('|')
    .replace(/\*/g, '[a-z]*');
  const wholePattern = new RegExp(`^(?:${source})$`);
  const partPattern = new RegExp(`\\b(?:${source})\\b`, 'g');
  return {
    matches: words => wholePattern.test(words),
    occursIn: words => words.search(partPattern) >= 0,
    removeFrom: words => words.replace(partPattern, ' '),
  };
};

const compileSection = (
  section,
  vocabularies = Object.values(VOCABULARIES),
) => {
  const tables = vocabularies.map(vocabulary => vocabulary[section]);
  const concepts = new Set(tables.flatMap(Object.keys));
  return Object.fromEntries(
    Array.from(concepts, concept => [
      concept,
      compileTerms(tables.map(table => table[concept]).filter(Boolean)),
    ]),
  );
};

const compileEachLanguage = section =>
  Object.fromEntries(
    Object.entries(VOCABULARIES).map(([language, vocabulary]) => [
      language,
      compileSection(section, [vocabulary]),
    ]),
  );

export const HEADER_TERMS = compileSection('headers');
export const UNIT_TERMS = compileSection('units');
export const TYPE_TERMS = compileSection('types');
export const VALUE_TERMS = compileSection('values');

/** One letter differs by language: `o` is outdoors, or Dutch for harvest. */
export const MARK_TERMS_BY_LANGUAGE = compileEachLanguage('marks');

const HEADER_TERMS_BY_LANGUAGE = compileEachLanguage('headers');

/** Returns the first concept of `terms` that occurs in `words`, or null. */
export const findConcept = (terms, words) =>
  Object.keys(terms).find(concept => terms[concept].occursIn(words)) ?? null;

/** Returns the language that knows most of `headers`; English on a tie. */
export const detectLanguage = headers => {
  const headerWords = headers.map(normalizeWords);
  const counts = Object.values(HEADER_TERMS_BY_LANGUAGE).map(
    terms => headerWords.filter(words => findConcept(terms, words)).length,
  );
  return Object.keys(VOCABULARIES)[counts.indexOf(Math.max(...counts))];
};
