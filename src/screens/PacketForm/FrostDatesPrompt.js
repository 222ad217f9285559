import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FrostDateFields from '../../components/FrostDateFields';
import SectionHeader from '../../components/SectionHeader';
import { getMonthsFromFrostWindows } from '../../planning/frostWindows';
import {
  selectPreferences,
  selectSettings,
  setPreferences,
  updateSettings,
} from '../../store';
import { usePacketFormContext } from './PacketFormContext';

/** Asks for the frost dates that this packet needs, and saves each at once. */
const FrostDatesPrompt = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, setValue } = usePacketFormContext();
  const frostWindows = useWatch({ control, name: 'frostWindows' });
  const { lastFrostDate, firstFrostDate } = useSelector(selectSettings);
  const { hasDeclinedFrostDates } = useSelector(selectPreferences);
  const frostDates = { lastFrostDate, firstFrostDate };
  const lacksFrostDate = frostWindows.some(
    ({ frostDateType }) => !frostDates[`${frostDateType}Date`],
  );
  // Once shown, the card stays, so that a date can still be corrected.
  const [isShown, setIsShown] = useState(
    lacksFrostDate && !hasDeclinedFrostDates,
  );

  if (!isShown) {
    return null;
  }

  const saveFrostDates = nextDates => {
    dispatch(updateSettings(nextDates));
    Object.entries(getMonthsFromFrostWindows(frostWindows, nextDates)).forEach(
      ([name, months]) => setValue(name, months),
    );
  };

  const declineFrostDates = () => {
    dispatch(setPreferences({ hasDeclinedFrostDates: true }));
    setIsShown(false);
  };

  return (
    <Card>
      <SectionHeader
        icon="snow"
        iconColor="indoor"
        title={t('form.frost.title')}
      />
      <AppText color="textSecondary">{t('form.frost.message')}</AppText>
      <FrostDateFields frostDates={frostDates} onChange={saveFrostDates} />
      {lacksFrostDate && (
        <Button
          variant="text"
          label={t('form.frost.decline')}
          onPress={declineFrostDates}
        />
      )}
    </Card>
  );
};

export default FrostDatesPrompt;
