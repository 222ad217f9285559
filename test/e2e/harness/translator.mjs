import path from 'node:path';
import { build } from 'esbuild';
import { createInstance } from 'i18next';
import { PROJECT_DIRECTORY } from '../../../dev/expoCli.js';

// Node cannot resolve the app's extensionless imports, so esbuild bundles them.
const loadTranslations = async language => {
  const { outputFiles } = await build({
    entryPoints: [
      path.join(PROJECT_DIRECTORY, 'src/i18n/locales', language, 'index.js'),
    ],
    bundle: true,
    format: 'esm',
    write: false,
  });
  const source = encodeURIComponent(outputFiles[0].text);
  return (await import(`data:text/javascript,${source}`)).default;
};

/** Resolves to the app's `t` for the language of `locale`, such as 'de-DE'. */
export const createTranslator = async locale => {
  const { language } = new Intl.Locale(locale);
  return createInstance().init({
    lng: language,
    resources: {
      [language]: { translation: await loadTranslations(language) },
    },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: key => {
      throw new Error(`No ${language} translation for "${key}"`);
    },
  });
};
