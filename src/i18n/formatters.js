import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/fr';
import 'moment/locale/nl';
import { addDays, getDay, toLocalInstant } from '../utils/dates';
import { ALL_MONTHS, getMonthRanges } from '../utils/months';
import { MONTH_FIELD_BY_WINDOW } from '../utils/packets';
import { formatLength, formatTemperatureRange } from '../utils/units';
import { getDatePatterns } from './datePatterns';
import { DEFAULT_LANGUAGE } from './languages';

// Importing a moment locale makes it the global one.
moment.locale(DEFAULT_LANGUAGE);

const createMonthNames = language => {
  const formatAll = pattern =>
    ALL_MONTHS.map(month =>
      moment([2000, month - 1])
        .locale(language)
        .format(pattern),
    );
  const long = formatAll('MMMM');
  return {
    long,
    short: formatAll('MMM').map(name => name.replace('.', '')),
    initial: long.map(name => name[0].toUpperCase()),
  };
};

/** Returns the functions that turn stored values into the grower's text. */
export const createFormatters = ({
  t,
  language,
  country,
  uses24HourClock,
  units,
}) => {
  const decimalSeparator = language === 'en' ? '.' : ',';
  const datePatterns = getDatePatterns(language, country);
  const monthNames = createMonthNames(language);

  /** `style` is 'long', 'short' or 'initial'. */
  const formatMonth = (month, style = 'long') => monthNames[style][month - 1];

  /** `date` is `YYYY-MM-DD` or `YYYY-MM`; `style` names a date pattern. */
  const formatDate = (date, style = 'full') =>
    moment(date).locale(language).format(datePatterns[style]);

  const formatRanges = (months, style, joinRange) =>
    getMonthRanges(months)
      .map(({ startMonth, endMonth }) => {
        const start = formatMonth(startMonth, style);
        return startMonth === endMonth
          ? start
          : joinRange(start, formatMonth(endMonth, style));
      })
      .join(', ');

  const describeWindow = (windowName, months) =>
    t(`common.windowDescription.${windowName}`, {
      months: formatRanges(months, 'long', (start, end) =>
        t('common.monthRange', { start, end }),
      ),
    });

  return {
    units,
    decimalSeparator,
    formatMonth,

    formatDate,

    /** Packets print a month, which is stored as its last day. */
    formatBestBefore: date =>
      formatDate(
        date,
        getDay(addDays(date, 1)) === 1 ? 'shortMonthYear' : 'full',
      ),

    formatTime: time =>
      moment(toLocalInstant('2000-01-01', time)).format(
        uses24HourClock ? 'HH:mm' : 'h:mm A',
      ),

    /** Gives `Mar–Jun, Sep`. */
    formatMonthRanges: months =>
      formatRanges(months, 'short', (start, end) => `${start}–${end}`),

    /** Gives the spoken form: `Sow outdoors March to June. Harvest July`. */
    describeWindows: packet =>
      Object.entries(MONTH_FIELD_BY_WINDOW)
        .filter(([, field]) => packet[field].length > 0)
        .map(([windowName, field]) => describeWindow(windowName, packet[field]))
        .join('. ') || t('common.noWindows'),

    formatLength: lengthMm => formatLength(lengthMm, units, decimalSeparator),

    formatTemperatureRange: (minC, maxC) =>
      formatTemperatureRange(minC, maxC, units, decimalSeparator),
  };
};
