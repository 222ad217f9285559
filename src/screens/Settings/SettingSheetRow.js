import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import MenuRow from '../../components/MenuRow';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';

/**
 * A row whose sheet edits a draft of `value` through
 * `renderFields(draft, setDraft)` and passes the draft to `onSave`.
 */
const SettingSheetRow = ({
  icon,
  label,
  valueText,
  explanation,
  value,
  renderFields,
  onSave,
}) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(null);

  const openSheet = () => {
    setDraft(null);
    setIsOpen(true);
  };

  const saveDraft = () => {
    if (draft !== null) {
      onSave(draft);
    }
    setIsOpen(false);
  };

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={valueText}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={label}
        isDirty={draft !== null}
        footer={<Button label={t('common.save')} onPress={saveDraft} />}
        onClose={() => setIsOpen(false)}
      >
        <SheetScrollView>
          <AppText color="textSecondary">{explanation}</AppText>
          {renderFields(draft ?? value, setDraft)}
        </SheetScrollView>
      </Sheet>
    </>
  );
};

export default SettingSheetRow;
