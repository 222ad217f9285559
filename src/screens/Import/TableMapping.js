import { useTranslation } from 'react-i18next';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { groupColumns, updateColumns } from '../../spreadsheet';
import ColumnRow from './ColumnRow';

const TableMapping = ({
  table,
  hasSeveralSheets,
  keepsUnmappedColumns,
  onChange,
  onSelect,
}) => {
  const { t } = useTranslation();
  const groups = table.isIncluded ? groupColumns(table) : [];

  return (
    <RowGroup>
      {hasSeveralSheets && (
        <SwitchRow
          label={t('spreadsheet.includeSheet', { name: table.sheetName })}
          value={table.isIncluded}
          onValueChange={isIncluded => onChange({ ...table, isIncluded })}
        />
      )}
      {groups.map(group => (
        <ColumnRow
          key={group[0].index}
          group={group}
          keepsUnmappedColumns={keepsUnmappedColumns}
          onPress={() => onSelect(group)}
          onUnitChange={unit =>
            onChange(updateColumns(table, [group[0].index], { unit }))
          }
        />
      ))}
    </RowGroup>
  );
};

export default TableMapping;
