import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import RecyclingList from '../../components/RecyclingList';
import { SPACING } from '../../theme';
import PreviewHeader from './PreviewHeader';
import PreviewRow from './PreviewRow';
import ProblemRow from './ProblemRow';

const renderProblem = ({ item, extraData }) => (
  <ProblemRow problem={item} hasSeveralSheets={extraData} />
);

const renderEntry = ({ item, extraData }) => (
  <PreviewRow entry={item} isSkipped={item.isDuplicate && extraData} />
);

const PreviewStep = ({ flow }) => {
  const { t } = useTranslation();
  const { entries, problems, skipsDuplicates, tables } = flow;
  const [view, setView] = useState(entries.length > 0 ? 'packets' : 'problems');
  const packets = entries
    .filter(entry => !(entry.isDuplicate && skipsDuplicates))
    .map(entry => entry.packet);
  const listProps =
    view === 'packets'
      ? { data: entries, renderItem: renderEntry, extraData: skipsDuplicates }
      : {
          data: problems,
          renderItem: renderProblem,
          extraData: tables.length > 1,
        };

  return (
    <>
      <RecyclingList
        {...listProps}
        getItemType={() => view}
        ListHeaderComponent={
          <PreviewHeader flow={flow} view={view} onViewChange={setView} />
        }
        contentContainerStyle={styles.content}
      />
      <ActionBar>
        <Button
          label={
            packets.length > 0
              ? t('spreadsheet.importCount', { count: packets.length })
              : t('spreadsheet.nothingToImport')
          }
          isDisabled={packets.length === 0}
          onPress={() => flow.importPackets(packets)}
          style={styles.action}
        />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.card },
  action: { flex: 1 },
});

export default PreviewStep;
