// From the Unicode CLDR week data. Other regions get Monday.
const SUNDAY_REGIONS = `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL
  IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH
  TT TW UM US VE VI WS YE ZA ZW`.split(/\s+/);
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

const WEEKDAY = { sunday: 0, monday: 1, saturday: 6 };

/** Returns the first weekday in `country`, counted from Sunday as 0. */
export const getFirstWeekday = country => {
  if (SUNDAY_REGIONS.includes(country)) {
    return WEEKDAY.sunday;
  }
  return SATURDAY_REGIONS.includes(country) ? WEEKDAY.saturday : WEEKDAY.monday;
};
