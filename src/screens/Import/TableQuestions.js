import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { hasNameColumn, updateColumns } from '../../spreadsheet';
import { joinDetails } from '../../utils/text';
import DateOrderQuestion from './DateOrderQuestion';

/** What the grower must settle about `table` before the preview. */
const TableQuestions = ({ table, hasSeveralSheets, onChange }) => {
  const { t } = useTranslation();
  const sheetName = hasSeveralSheets ? table.sheetName : null;

  return (
    <>
      {!hasNameColumn(table) && (
        <Banner
          icon="help-circle-outline"
          title={joinDetails([sheetName, t('spreadsheet.missingNameTitle')])}
          message={t('spreadsheet.missingNameMessage')}
        />
      )}
      {table.columns
        .filter(column => column.ambiguousDate)
        .map(column => (
          <DateOrderQuestion
            key={column.index}
            column={column}
            sheetName={sheetName}
            onAnswer={dateOrder =>
              onChange(updateColumns(table, [column.index], { dateOrder }))
            }
          />
        ))}
    </>
  );
};

export default TableQuestions;
