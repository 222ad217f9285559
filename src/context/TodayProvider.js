import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { addDays } from '../utils/dates';
import { toZonedDate, toZonedTimestamp } from '../utils/timeZones';
import { useServices } from './ServicesProvider';

const TodayContext = createContext(null);

const readClock = ({ clock, device }) => {
  const now = clock.now();
  const timeZone = device.getTimeZone();
  const today = toZonedDate(now, timeZone);
  const midnight = toZonedTimestamp(addDays(today, 1), '00:00', timeZone);
  return { today, msUntilMidnight: midnight - now };
};

export const TodayProvider = ({ children }) => {
  const services = useServices();
  const [reading, setReading] = useState(() => readClock(services));
  const refresh = useCallback(
    () => setReading(readClock(services)),
    [services],
  );

  // Timers pause in the background, where the time zone can also change.
  useOnForeground(refresh);

  useEffect(() => {
    const timer = setTimeout(refresh, reading.msUntilMidnight);
    return () => clearTimeout(timer);
  }, [reading, refresh]);

  return <TodayContext value={reading.today}>{children}</TodayContext>;
};

/** Returns the device's local `YYYY-MM-DD` date, which changes at midnight. */
export const useToday = () => useContext(TodayContext);
