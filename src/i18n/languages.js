export const DEFAULT_LANGUAGE = 'en';

/** Each supported language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  nl: 'Nederlands',
  de: 'Deutsch',
  fr: 'Français',
};

/** Returns the first supported language of BCP 47 `languageTags`. */
export const findSupportedLanguage = languageTags =>
  languageTags
    .map(tag => tag.split('-')[0])
    .find(language => language in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;
