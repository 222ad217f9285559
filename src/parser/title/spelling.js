import { distance } from 'fastest-levenshtein';
import { foldText } from '../../utils/text';
import { LANGUAGES } from '../languages';
import { readTerms } from '../text/terms';
import { isUpperCase, LETTER } from '../text/tokenize';

import { countWords } from './phrases';

const WORD = new RegExp(`(^|[^${LETTER}'])([${LETTER}])`, 'g');
const MISREAD_HYBRID_MARK = /\bF[Iil]$/;

const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

const capitalizeWords = text =>
  text
    .toLowerCase()
    .replace(
      WORD,
      (match, boundary, letter) => boundary + letter.toUpperCase(),
    );

/** Lists every name of `crop`, those in `language` first. */
export const listCropNames = (crop, language) =>
  [crop.names[language] ?? [], ...Object.values(crop.names)].flat();

/** Spells a crop's name as the catalogue does, or else in sentence case. */
export const formatName = (name, crop, language) => {
  const key = foldText(name);
  const spellings = crop ? listCropNames(crop, language) : [];
  const spelling =
    spellings.find(other => foldText(other) === key) ??
    // One wrong letter is corrected; a plural is kept.
    spellings.find(
      other =>
        !key.startsWith(foldText(other)) &&
        countWords(other) === countWords(name) &&
        distance(foldText(other), key) === 1,
    );
  if (spelling) {
    return spelling;
  }
  if (LANGUAGES[language].capitalizesNouns) {
    return isUpperCase(name) ? capitalizeWords(name) : capitalize(name);
  }
  return capitalize(name.toLowerCase());
};

/** Removes words such as "Organic" and "AGM" from both ends of a variety. */
export const trimCertifications = (text, languages) => {
  const terms = readTerms(text, languages).filter(
    term => !term.tags.certification,
  );
  return terms.length > 0 ? text.slice(terms[0].start, terms.at(-1).end) : '';
};

/** Gives a variety or brand that is printed in capitals its usual case. */
export const formatProperName = (text, languages) => {
  const name = text
    .replace(/^["']|["']$/g, '')
    .replace(MISREAD_HYBRID_MARK, 'F1')
    .trim();
  if (!isUpperCase(name)) {
    return name;
  }
  return capitalizeWords(name)
    .split(' ')
    .map((word, index) =>
      index > 0 &&
      readTerms(word, languages).every(term => term.tags.varietyParticle)
        ? word.toLowerCase()
        : word,
    )
    .join(' ');
};
