export const createFakeDevice = ({
  country = 'GB',
  timeZone = 'Europe/London',
  languageTags = ['en-GB'],
  is24HourClock = true,
} = {}) => ({
  getCountry: () => country,
  getTimeZone: () => timeZone,
  getLanguageTags: () => languageTags,
  uses24HourClock: () => is24HourClock,
  getAppVersion: () => '0.1.0',
});
