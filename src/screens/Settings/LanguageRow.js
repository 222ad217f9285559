import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import MenuRow from '../../components/MenuRow';
import OptionList from '../../components/OptionList';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { selectPreferences, setPreferences } from '../../store';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({ value, label }),
);

const LanguageRow = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  const [isOpen, setIsOpen] = useState(false);

  const chooseLanguage = language => {
    dispatch(setPreferences({ language }));
    setIsOpen(false);
  };

  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('settings.language')}
        onClose={() => setIsOpen(false)}
      >
        <SheetScrollView>
          <OptionList
            label={t('settings.language')}
            options={[
              { value: null, label: t('settings.deviceLanguage') },
              ...LANGUAGE_OPTIONS,
            ]}
            value={preferences.language ?? null}
            onChange={chooseLanguage}
          />
        </SheetScrollView>
      </Sheet>
    </>
  );
};

export default LanguageRow;
