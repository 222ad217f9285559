import { de } from './de.js';
import { en } from './en.js';
import { fr } from './fr.js';
import { nl } from './nl.js';

export const LOCALES = { en, nl, de, fr };

export const LANGUAGES = Object.keys(LOCALES);

/** Maps a tag such as "nl-BE" to a supported language; anything else to "en". */
export const resolveLanguage = tag => {
  const [language] = String(tag).toLowerCase().split('-');
  return LANGUAGES.includes(language) ? language : 'en';
};
