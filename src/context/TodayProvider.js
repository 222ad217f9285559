import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { addDays, toCalendarDate, toLocalInstant } from '../utils/dates';
import { useServices } from './ServicesProvider';

const TodayContext = createContext(null);

export const TodayProvider = ({ children }) => {
  const { clock } = useServices();
  const [checkedAt, setCheckedAt] = useState(() => clock.now());
  const checkClock = useCallback(() => setCheckedAt(clock.now()), [clock]);

  // Timers pause in the background, where the time zone can also change.
  useOnForeground(checkClock);

  useEffect(() => {
    const tomorrow = addDays(toCalendarDate(checkedAt), 1);
    const delayMs = toLocalInstant(tomorrow, '00:00') - checkedAt;
    const timer = setTimeout(checkClock, delayMs);
    return () => clearTimeout(timer);
  }, [checkedAt, checkClock]);

  return (
    <TodayContext value={toCalendarDate(checkedAt)}>{children}</TodayContext>
  );
};

/** Returns the device's local `YYYY-MM-DD` date, which changes at midnight. */
export const useToday = () => useContext(TodayContext);
