import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../context/FormattersProvider';
import { useToday } from '../../context/TodayProvider';
import { selectIsChangeRejected } from '../../store';
import { getPacketTitle, isInStock } from '../../utils/packets';
import { joinDetails } from '../../utils/text';
import { getViabilityWarning } from '../../utils/viability';

/** Returns a row's `badges`, its line of `details` and its spoken `label`. */
export const usePacketRowText = (packet, { showsOrigin, showsAge }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { describeWindows, formatBestBefore } = useFormatters();
  const isRejected = useSelector(state =>
    selectIsChangeRejected(state, 'packet', packet.id),
  );

  const describeAge = ({ packedYear, bestBefore }) =>
    packedYear
      ? t('library.packedIn', { year: packedYear })
      : bestBefore &&
        t('library.bestBefore', { date: formatBestBefore(bestBefore) });

  const badges = [
    !isInStock(packet) && { label: t('common.status.usedUp') },
    getViabilityWarning(packet, today) && {
      label: t('library.checkViability'),
      tone: 'warning',
    },
    isRejected && {
      label: t('library.notSynced'),
      tone: 'error',
      icon: 'alert-circle',
    },
  ].filter(Boolean);

  const details = joinDetails([
    showsOrigin && packet.brand,
    showsOrigin && packet.storageLocation,
    showsAge && describeAge(packet),
  ]);

  const label = [
    getPacketTitle(packet),
    t(`common.type.${packet.type}`),
    ...badges.map(badge => badge.label),
    details,
    describeWindows(packet),
  ]
    .filter(Boolean)
    .join(', ');

  return { badges, details, label };
};
