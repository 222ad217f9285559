// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from './languages';
import de from './locales/de';
import en from './locales/en';
import fr from './locales/fr';
import nl from './locales/nl';

export const i18n = createInstance();

i18n.init({
  resources: {
    en: { translation: en },
    nl: { translation: nl },
    de: { translation: de },
    fr: { translation: fr },
  },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // Strings go into Text components, never into HTML.
  interpolation: { escapeValue: false },
});
