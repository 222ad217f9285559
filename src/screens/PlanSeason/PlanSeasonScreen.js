import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import NoStockState from '../../components/plans/NoStockState';
import { usePlanActions } from '../../components/plans/usePlanActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import AdjustSheet from './AdjustSheet';
import SuggestionList from './SuggestionList';
import { useSeasonDraft } from './useSeasonDraft';

const PlanSeasonScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { addPlans } = usePlanActions();
  const { entries, isDirty, changeEntries } = useSeasonDraft();
  const allowLeaving = useDiscardGuard(isDirty);
  const [adjustedId, setAdjustedId] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const adjustedEntry = entries.find(({ packet }) => packet.id === adjustedId);
  const selectedEntries = entries.filter(entry => entry.isSelected);
  const count = selectedEntries.length;

  const saveSeason = () => {
    setIsSaved(true);
    addPlans(
      selectedEntries.map(({ packet, date, method }) => ({
        packetId: packet.id,
        date,
        method,
      })),
    );
    allowLeaving();
    navigation.goBack();
  };

  return (
    <Screen>
      <StackHeader title={t('calendar.season.title')} />
      {entries.length === 0 ? (
        <NoStockState />
      ) : (
        <>
          <SuggestionList
            entries={entries}
            onChange={changeEntries}
            onAdjust={setAdjustedId}
          />
          <ActionBar>
            <Button
              label={
                count > 0
                  ? t('calendar.season.save', {
                      sowings: t('calendar.sowingCount', { count }),
                    })
                  : t('calendar.season.nothingSelected')
              }
              isDisabled={count === 0 || isSaved}
              onPress={saveSeason}
              style={styles.save}
            />
          </ActionBar>
        </>
      )}
      {adjustedEntry && (
        <AdjustSheet
          {...adjustedEntry}
          onChange={changeEntries}
          onHidden={() => setAdjustedId(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  save: { flex: 1 },
});

export default PlanSeasonScreen;
