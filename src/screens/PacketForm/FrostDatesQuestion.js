import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FrostDatesPrompt from '../../components/FrostDatesPrompt';
import { getMonthsFromFrostWindows } from '../../planning/frostWindows';
import { usePacketFormContext } from './PacketFormContext';

/** Fills the form's months as the grower gives the frost dates. */
const FrostDatesQuestion = () => {
  const { t } = useTranslation();
  const { control, setValue } = usePacketFormContext();
  const frostWindows = useWatch({ control, name: 'frostWindows' });

  const fillMonths = frostDates =>
    Object.entries(getMonthsFromFrostWindows(frostWindows, frostDates)).forEach(
      ([name, months]) => setValue(name, months),
    );

  return (
    <FrostDatesPrompt
      frostWindows={frostWindows}
      message={t('form.frost.message')}
      onSaved={fillMonths}
    />
  );
};

export default FrostDatesQuestion;
