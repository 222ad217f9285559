import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormattersProvider';
import { useToday } from '../../context/TodayProvider';
import { addDays, getYear } from '../../utils/dates';

/** Returns the date formats of plans, which name the year only if it differs. */
export const usePlanDateFormat = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  const formatPlanDate = (date, style = 'dayMonth') =>
    formatDate(date, getYear(date) === getYear(today) ? style : 'full');

  /** Gives "Today" or "Tomorrow", or null for any other date. */
  const getRelativeDay = date => {
    if (date === today) {
      return t('common.today');
    }
    return date === addDays(today, 1) ? t('calendar.tomorrow') : null;
  };

  return {
    formatPlanDate,
    formatRelativeDate: (date, style) =>
      getRelativeDay(date) ?? formatPlanDate(date, style),
    /** Gives "Today, Saturday 10 April". */
    formatDayHeading: date =>
      [getRelativeDay(date), formatPlanDate(date, 'weekday')]
        .filter(Boolean)
        .join(', '),
  };
};
