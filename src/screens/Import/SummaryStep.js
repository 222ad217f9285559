import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FrostDatesPrompt from '../../components/FrostDatesPrompt';
import RowGroup from '../../components/RowGroup';
import ScreenScrollView from '../../components/ScreenScrollView';
import { isRowProblem } from '../../spreadsheet';
import { SPACING } from '../../theme';

const countExceptions = ({ entries, importedIds, problems }) => {
  const rows = problems.filter(isRowProblem).length;
  const notes = problems.filter(({ code }) => code === 'notesTooLong').length;
  return Object.entries({
    duplicates: entries.length - importedIds.length,
    rows,
    cells: problems.length - rows - notes,
    notes,
  }).filter(([, count]) => count > 0);
};

const SummaryStep = ({ flow }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exceptions = countExceptions(flow);

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="checkmark"
          title={t('spreadsheet.importedCount', {
            count: flow.importedIds.length,
          })}
          message={t('spreadsheet.importedMessage')}
        >
          {exceptions.length > 0 && (
            <RowGroup>
              {exceptions.map(([name, count]) => (
                <View key={name} accessible style={styles.row}>
                  <AppText color="textSecondary" style={styles.label}>
                    {t(`spreadsheet.summary.${name}`)}
                  </AppText>
                  <AppText variant="rowTitle">{count}</AppText>
                </View>
              ))}
            </RowGroup>
          )}
          <FrostDatesPrompt
            frostWindows={flow.entries.flatMap(
              ({ packet }) => packet.frostWindows,
            )}
            message={t('spreadsheet.frostMessage')}
          />
        </EmptyState>
      </ScreenScrollView>
      <ActionBar style={styles.actions}>
        <Button
          variant="secondary"
          label={t('common.undo')}
          onPress={flow.undoImport}
          style={styles.action}
        />
        <Button
          label={t('spreadsheet.openLibrary')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
          style={styles.action}
        />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  label: { flex: 1 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});

export default SummaryStep;
