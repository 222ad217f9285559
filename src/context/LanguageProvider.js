import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';
import { i18n } from '../i18n';
import { findSupportedLanguage } from '../i18n/languages';
import { selectPreferences } from '../store';
import { useServices } from './ServicesProvider';

/** Applies the language chosen in Settings or, without one, the device's. */
export const LanguageProvider = ({ children }) => {
  const { device } = useServices();
  const chosenLanguage = useSelector(
    state => selectPreferences(state).language,
  );
  const language =
    chosenLanguage ?? findSupportedLanguage(device.getLanguageTags());

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};
