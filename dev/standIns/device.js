import { version } from '../../package.json';

export const device = {
  getCountry: () => new Intl.Locale(navigator.language).maximize().region,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getLanguageTags: () => [...navigator.languages],
  uses24HourClock: () =>
    !Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  getAppVersion: () => version,
};
