import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import SwitchRow from '../../components/SwitchRow';
import { useFormatters } from '../../context/FormattersProvider';
import { isMappingComplete, remapColumns } from '../../spreadsheet';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/text';
import FieldSheet from './FieldSheet';
import TableMapping from './TableMapping';
import TableQuestions from './TableQuestions';

const hasUnmappedColumn = table =>
  table.columns.some(({ field, samples }) => !field && samples.length > 0);

const ColumnsStep = ({ flow }) => {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const { tables, keepsUnmappedColumns } = flow;
  // The selection outlives the sheet's visibility, for the closing animation.
  const [selection, setSelection] = useState(null);
  const includedTables = tables.filter(table => table.isIncluded);
  const rowCount = includedTables.reduce(
    (sum, table) => sum + table.rows.length,
    0,
  );

  const replaceTable = (oldTable, newTable) =>
    flow.update({
      tables: tables.map(table => (table === oldTable ? newTable : table)),
    });

  const closeSheet = () => setSelection({ ...selection, isOpen: false });

  const handleFieldChange = field => {
    const { table, group } = selection;
    const indexes = group.map(column => column.index);
    replaceTable(table, remapColumns(table, indexes, field, units));
    closeSheet();
  };

  return (
    <>
      <ScreenScrollView>
        {includedTables.length === 0 && (
          <Banner message={t('spreadsheet.noSheetMessage')} />
        )}
        {includedTables.map(table => (
          <TableQuestions
            key={table.sheetName}
            table={table}
            hasSeveralSheets={tables.length > 1}
            onChange={newTable => replaceTable(table, newTable)}
          />
        ))}
        <View style={styles.heading}>
          <SectionHeader title={t('spreadsheet.columnsTitle')} />
          <AppText variant="caption" color="textSecondary">
            {joinDetails([
              flow.fileName,
              t('spreadsheet.rowCount', { count: rowCount }),
            ])}
          </AppText>
          <AppText color="textSecondary">
            {t('spreadsheet.columnsMessage')}
          </AppText>
        </View>
        {tables.map(table => (
          <TableMapping
            key={table.sheetName}
            table={table}
            hasSeveralSheets={tables.length > 1}
            keepsUnmappedColumns={keepsUnmappedColumns}
            onChange={newTable => replaceTable(table, newTable)}
            onSelect={group => setSelection({ table, group, isOpen: true })}
          />
        ))}
        {includedTables.some(hasUnmappedColumn) && (
          <Card style={styles.switchCard}>
            <SwitchRow
              label={t('spreadsheet.keepUnmapped')}
              value={keepsUnmappedColumns}
              onValueChange={value =>
                flow.update({ keepsUnmappedColumns: value })
              }
            />
          </Card>
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('spreadsheet.showPreview')}
          isDisabled={!isMappingComplete(tables)}
          onPress={flow.showPreview}
          style={styles.action}
        />
      </ActionBar>
      {selection && (
        <FieldSheet
          group={selection.group}
          isVisible={selection.isOpen}
          onChange={handleFieldChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { gap: SPACING.tiny },
  switchCard: { paddingVertical: SPACING.small },
  action: { flex: 1 },
});

export default ColumnsStep;
