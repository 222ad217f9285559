import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../context/FormattersProvider';
import { findSowingWindow } from '../../planning/sowingWindows';
import { selectSettings } from '../../store';
import { getSowingMonths } from '../../utils/packets';
import AppText from '../AppText';

/** Says whether `date` is in the packet's sowing window for `method`. */
const WindowHint = ({ packet, method, date }) => {
  const { t } = useTranslation();
  const { formatDate, formatMonthRanges } = useFormatters();
  const settings = useSelector(selectSettings);
  const sowingWindow = findSowingWindow(packet, method, settings, date);

  if (!sowingWindow) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t(`calendar.noWindow.${method}`)}
      </AppText>
    );
  }
  const { startDate, endDate } = sowingWindow;
  const range = packet.frostWindows.some(item => item.method === method)
    ? [startDate, endDate]
        .map(bound => formatDate(bound, 'shortDayMonth'))
        .join(' – ')
    : formatMonthRanges(getSowingMonths(packet, method));

  return startDate <= date ? (
    <AppText variant="caption" color="textSecondary">
      {t(`calendar.inWindow.${method}`, { range })}
    </AppText>
  ) : (
    <AppText variant="label" color="warning">
      {t(`calendar.outsideWindow.${method}`, { range })}
    </AppText>
  );
};

export default WindowHint;
