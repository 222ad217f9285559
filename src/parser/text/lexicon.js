import { LANGUAGES } from '../languages';
import { tokenize } from './tokenize';

const FIRST_CHOICE = /\(([^()]*)\)|\[([^[\]]*)\]/;

const IMPLIED_TAGS = {
  slogan: { descriptor: true },
  certification: { descriptor: true },
  sinceGermination: { maturity: true, otherTemperature: true },
};

const expandChoices = phrase => {
  const match = FIRST_CHOICE.exec(phrase);
  if (!match) {
    return [phrase];
  }
  const [choice, required, optional] = match;
  const options = (required ?? `|${optional}`).split('|');
  return options.flatMap(option =>
    expandChoices(phrase.replace(choice, option)),
  );
};

/** Lists a language table as `[tag, value, phrases]` entries. */
const listEntries = table => {
  const listGroup = (tag, group, toValue) =>
    Object.entries(group).map(([key, phrases]) => [tag, toValue(key), phrases]);
  const toOrdinal = index => Number(index) + 1;
  return [
    ...listGroup('month', table.months, toOrdinal),
    ...listGroup('season', table.seasons, toOrdinal),
    ...listGroup('periodPart', table.periodParts, toOrdinal),
    ...listGroup('number', table.numbers, Number),
    ...listGroup('unit', table.units, String),
    ...listGroup('type', table.types, String),
    ...Object.entries(table.keywords).map(([tag, list]) => [tag, true, list]),
  ];
};

const createNode = () => ({ children: new Map(), tags: null });

const getOrCreate = (map, key, createValue) => {
  if (!map.has(key)) {
    map.set(key, createValue());
  }
  return map.get(key);
};

const buildLexicon = () => {
  const trieByLanguage = new Map();
  const languagesByWord = new Map();
  const monthByWord = new Map();
  const addPhrase = (language, phrase, tag, value) => {
    let node = getOrCreate(trieByLanguage, language, createNode);
    for (const { kind, text } of tokenize(phrase.replace(/\n/g, ' '))) {
      node = getOrCreate(node.children, text, createNode);
      if (kind === 'word') {
        getOrCreate(languagesByWord, text, () => new Set()).add(language);
      }
      if (tag === 'month') {
        monthByWord.set(text, value);
      }
    }
    node.tags = { ...node.tags, ...IMPLIED_TAGS[tag], [tag]: value };
  };
  for (const [language, table] of Object.entries(LANGUAGES)) {
    for (const [tag, value, phrases] of listEntries(table)) {
      for (const phrase of phrases.split(',').flatMap(expandChoices)) {
        addPhrase(language, phrase, tag, value);
      }
    }
  }
  return { trieByLanguage, languagesByWord, monthByWord };
};

let lexicon;

/**
 * Returns a trie of phrases per language and the languages of every word. It is
 * built on first use, so that it costs nothing when the app starts.
 */
export const getLexicon = () => (lexicon ??= buildLexicon());

/** Finds the longest phrase of `language` at `tokens[startIndex]`, or null. */
export const matchPhrase = (tokens, startIndex, language) => {
  let node = getLexicon().trieByLanguage.get(language);
  let match = null;
  for (let index = startIndex; node && index < tokens.length; index += 1) {
    const isInnerHyphen =
      index > startIndex &&
      tokens[index].text === '-' &&
      tokens[index - 1].end === tokens[index + 1]?.start - 1;
    if (!isInnerHyphen) {
      node = node.children.get(tokens[index].text);
      match = node?.tags ? { tags: node.tags, endIndex: index + 1 } : match;
    }
  }
  return match;
};
