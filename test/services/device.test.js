import './helpers/nativeModules';
import { device } from '../../src/services/device';

test.each([
  ['getCountry', 'GB'],
  ['getTimeZone', 'Europe/London'],
  ['getLanguageTags', ['en-GB', 'nl-NL']],
  ['uses24HourClock', true],
  ['getAppVersion', '0.1.0'],
])('%s synchronously returns %j', (method, expected) => {
  expect(device[method]()).toEqual(expected);
});
