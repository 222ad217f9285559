import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/TodayProvider';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { selectIsOnline, selectPacketCount } from '../../store';
import { selectSowableCount } from '../../store/librarySelectors';
import { joinDetails } from '../../utils/text';

/** The text of the header's subtitle. `shownCount` packets pass the filters. */
const LibrarySummary = ({ shownCount }) => {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useSelectorWhileFocused(selectIsOnline);
  const packetCount = useSelectorWhileFocused(selectPacketCount);
  const sowableCount = useSelectorWhileFocused(state =>
    selectSowableCount(state, today),
  );

  const describePackets = () => {
    if (packetCount === 0) {
      return t('library.subtitle');
    }
    const packets = t('common.packetCount', { count: packetCount });
    if (shownCount < packetCount) {
      return t('library.shownOfTotal', { shown: shownCount, packets });
    }
    return joinDetails([
      packets,
      sowableCount > 0 && t('library.toSowNow', { total: sowableCount }),
    ]);
  };

  return joinDetails([!isOnline && t('library.offline'), describePackets()]);
};

export default LibrarySummary;
