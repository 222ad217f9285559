import { getVersion } from 'react-native-device-info';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

export const device = {
  getCountry,
  getTimeZone,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
  getAppVersion: getVersion,
};
