import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { createFormatters } from '../i18n/formatters';
import { selectSettings } from '../store';
import { useServices } from './ServicesProvider';

const FormattersContext = createContext(null);

export const FormattersProvider = ({ children }) => {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const units = useSelector(state => selectSettings(state).units);
  const formatters = useMemo(
    () =>
      createFormatters({
        t,
        language: i18n.language,
        country: device.getCountry(),
        uses24HourClock: device.uses24HourClock(),
        units,
      }),
    [t, i18n.language, device, units],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
};

/** Returns the formatters for the current language, region and units. */
export const useFormatters = () => useContext(FormattersContext);
