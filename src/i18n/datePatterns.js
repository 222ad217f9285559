const DAY_FIRST_PATTERNS = {
  full: 'D MMMM YYYY',
  weekday: 'dddd D MMMM',
  shortWeekday: 'ddd D MMMM',
  dayMonth: 'D MMMM',
  shortDayMonth: 'D MMM',
  monthYear: 'MMMM YYYY',
  shortMonthYear: 'MMM YYYY',
};

const US_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  full: 'MMMM D, YYYY',
  weekday: 'dddd, MMMM D',
  shortWeekday: 'ddd, MMMM D',
  dayMonth: 'MMMM D',
  shortDayMonth: 'MMM D',
};

const GERMAN_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  full: 'D. MMMM YYYY',
  weekday: 'dddd, D. MMMM',
  shortWeekday: 'ddd, D. MMMM',
  dayMonth: 'D. MMMM',
  shortDayMonth: 'D. MMM',
};

/** Returns the moment pattern of each date style. */
export const getDatePatterns = (language, country) => {
  if (language === 'de') {
    return GERMAN_PATTERNS;
  }
  return language === 'en' && country === 'US'
    ? US_PATTERNS
    : DAY_FIRST_PATTERNS;
};
