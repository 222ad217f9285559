import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useToday } from '../../context/TodayProvider';
import { selectIsOnline, selectPacketCount } from '../../store';
import { selectSowableCount } from '../../store/librarySelectors';
import { joinDetails } from '../../utils/text';

/** The text of the header's subtitle. `shownCount` packets pass the filters. */
const LibrarySummary = ({ shownCount }) => {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useSelector(selectIsOnline);
  const packetCount = useSelector(selectPacketCount);
  const sowableCount = useSelector(state => selectSowableCount(state, today));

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
