import { foldText } from '../utils/text';

const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };
const FRENCH_PREPOSITIONS = new Set(['a', 'd', 'de', 'des', 'du', 'en']);

const inflectLastWord = inflect => words =>
  inflect(words[words.length - 1]).map(word => [...words.slice(0, -1), word]);

const getEnglishPlurals = word => {
  if (/[^aeiou]y$/.test(word)) {
    return [`${word.slice(0, -1)}ies`];
  }
  return /(o|s|sh|ch)$/.test(word) ? [`${word}s`, `${word}es`] : [`${word}s`];
};

// A long vowel is written once in an open syllable: boon, bonen.
const getDutchPlurals = word => [
  `${word}s`,
  `${word.replace(/([aeou])\1([^aeiou])$/, '$1$2').replace(/ijs$/, 'ijz')}en`,
];

const getGermanPlurals = word =>
  /(e|el)$/.test(word) ? [`${word}n`] : [`${word.replace(/is$/, 'iss')}e`];

const getFrenchPlural = word =>
  /[sxz]$/.test(word) ? word : `${word}${/(au|ou)$/.test(word) ? 'x' : 's'}`;

// Words agree up to the first preposition: haricots nains, pommes de terre.
const getFrenchPlurals = words => {
  const endIndex = words.findIndex(word => FRENCH_PREPOSITIONS.has(word));
  return [
    words.map((word, index) =>
      endIndex === -1 || index < endIndex ? getFrenchPlural(word) : word,
    ),
  ];
};

const PLURAL_RULES = {
  en: inflectLastWord(getEnglishPlurals),
  nl: inflectLastWord(getDutchPlurals),
  de: inflectLastWord(getGermanPlurals),
  fr: getFrenchPlurals,
};

const splitName = name => foldText(name).split(/[ '-]+/);

/** Lists the spellings of `name` as folded words: Möhre is also Moehre. */
export const getSpellings = name => {
  const expandedName = name
    .toLowerCase()
    .replace(/[äöü]/g, letter => UMLAUT_SPELLINGS[letter]);
  return [...new Set([name.toLowerCase(), expandedName])].map(splitName);
};

/** Lists the regular plurals of a name given as folded `words`. */
export const getPlurals = (words, language) => PLURAL_RULES[language](words);
