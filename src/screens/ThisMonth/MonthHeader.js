import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import TabHeader from '../../components/TabHeader';
import { useFormatters } from '../../context/FormattersProvider';
import { useToday } from '../../context/TodayProvider';
import { getLastPlanDate } from '../../planning/planDates';
import {
  addMonthsToYearMonth,
  getMonth,
  getYear,
  getYearMonth,
} from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const PAST_MONTH_COUNT = 12;

// Dutch and French write month names in lower case.
const capitalizeText = text => text[0].toUpperCase() + text.slice(1);

const MonthHeader = ({ yearMonth, packetCount, onChange }) => {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const today = useToday();
  const year = getYear(yearMonth);

  return (
    <TabHeader
      title={capitalizeText(formatMonth(getMonth(yearMonth)))}
      subtitle={joinDetails([
        year !== getYear(today) && year,
        packetCount > 0
          ? t('thisMonth.subtitle', { count: packetCount })
          : t('thisMonth.emptySubtitle'),
      ])}
      actions={
        <>
          <IconButton
            icon="chevron-back"
            label={t('calendar.previous.month')}
            isDisabled={
              yearMonth <= addMonthsToYearMonth(today, -PAST_MONTH_COUNT)
            }
            onPress={() => onChange(addMonthsToYearMonth(yearMonth, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label={t('calendar.next.month')}
            isDisabled={yearMonth >= getYearMonth(getLastPlanDate(today))}
            onPress={() => onChange(addMonthsToYearMonth(yearMonth, 1))}
          />
        </>
      }
    />
  );
};

export default MonthHeader;
