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

const lacksFrostDate = (frostWindows, frostDates) =>
  frostWindows.some(({ frostDateType }) => !frostDates[`${frostDateType}Date`]);

/** Asks for the frost dates that this packet needs, until the grower answers. */
const FrostDatesPrompt = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, setValue } = usePacketFormContext();
  const frostWindows = useWatch({ control, name: 'frostWindows' });
  const { lastFrostDate, firstFrostDate } = useSelector(selectSettings);
  const { hasDeclinedFrostDates } = useSelector(selectPreferences);
  const [draft, setDraft] = useState(null);
  const storedDates = { lastFrostDate, firstFrostDate };
  const frostDates = draft ?? storedDates;

  if (hasDeclinedFrostDates || !lacksFrostDate(frostWindows, storedDates)) {
    return null;
  }

  const saveFrostDates = () => {
    dispatch(updateSettings(frostDates));
    Object.entries(getMonthsFromFrostWindows(frostWindows, frostDates)).forEach(
      ([name, months]) => setValue(name, months),
    );
  };

  return (
    <Card>
      <SectionHeader
        icon="snow"
        iconColor="indoor"
        title={t('form.frost.title')}
      />
      <AppText color="textSecondary">{t('form.frost.message')}</AppText>
      <FrostDateFields frostDates={frostDates} onChange={setDraft} />
      <Button
        label={t('form.frost.save')}
        isDisabled={lacksFrostDate(frostWindows, frostDates)}
        onPress={saveFrostDates}
      />
      <Button
        variant="text"
        label={t('form.frost.decline')}
        onPress={() =>
          dispatch(setPreferences({ hasDeclinedFrostDates: true }))
        }
      />
    </Card>
  );
};

export default FrostDatesPrompt;
