import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectPreferences,
  selectSettings,
  setPreferences,
  updateSettings,
} from '../store';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import FrostDateFields from './FrostDateFields';
import SectionHeader from './SectionHeader';

/** Asks for the frost dates that `frostWindows` need, and saves each at once. */
const FrostDatesPrompt = ({ frostWindows, message, onSaved }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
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
    onSaved?.(nextDates);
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
      <AppText color="textSecondary">{message}</AppText>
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
