import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import OptionList from '../../components/OptionList';
import { useFormatters } from '../../context/FormattersProvider';
import { readDate } from '../../parser/readers';
import { joinDetails } from '../../utils/text';
import { getGroupLabel } from './columnLabels';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const DateOrderQuestion = ({ column, sheetName, onAnswer }) => {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const { ambiguousDate, dateOrder } = column;
  const question = t('spreadsheet.dateQuestion', { date: ambiguousDate });
  const options = DATE_ORDERS.map(order => ({
    value: order,
    label: formatDate(readDate(ambiguousDate, { order }).date),
  }));

  return (
    <>
      <Banner
        tone={dateOrder ? 'info' : 'warning'}
        icon="calendar-outline"
        title={question}
        message={t('spreadsheet.dateQuestionHint', {
          column: joinDetails([
            sheetName,
            getGroupLabel(t, formatMonth, [column]),
          ]),
        })}
      />
      <OptionList
        label={question}
        options={options}
        value={dateOrder}
        onChange={onAnswer}
      />
    </>
  );
};

export default DateOrderQuestion;
