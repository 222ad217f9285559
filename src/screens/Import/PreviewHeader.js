import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import { SPACING } from '../../theme';

const PreviewHeader = ({ flow, view, onViewChange }) => {
  const { t } = useTranslation();
  const { entries, problems, skipsDuplicates } = flow;
  const duplicateCount = entries.filter(entry => entry.isDuplicate).length;
  const viewOptions = [
    {
      value: 'packets',
      label: t('spreadsheet.packetsTab', { total: entries.length }),
    },
    {
      value: 'problems',
      label: t('spreadsheet.problemsTab', { total: problems.length }),
    },
  ];

  return (
    <View style={styles.header}>
      {problems.length > 0 ? (
        <SegmentedControl
          label={t('spreadsheet.previewView')}
          options={viewOptions}
          value={view}
          onChange={onViewChange}
        />
      ) : (
        <Banner
          tone="info"
          icon="checkmark-circle-outline"
          message={t('spreadsheet.allRead')}
        />
      )}
      {view === 'packets' && problems.length > 0 && (
        <Banner
          message={t('spreadsheet.problemsNotice', { count: problems.length })}
        />
      )}
      {view === 'packets' && duplicateCount > 0 && (
        <Card style={styles.duplicates}>
          <AppText variant="rowTitle">
            {t('spreadsheet.duplicateCount', { count: duplicateCount })}
          </AppText>
          <SwitchRow
            label={t('spreadsheet.skipDuplicates')}
            value={skipsDuplicates}
            onValueChange={value => flow.update({ skipsDuplicates: value })}
          />
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  duplicates: { gap: 0, paddingBottom: SPACING.tiny },
});

export default PreviewHeader;
