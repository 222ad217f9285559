import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormattersProvider';
import { formatNumber } from '../../utils/units';

/** Returns the packet's test as `60% on 10 April 2027`, or null without one. */
export const useGerminationResult = packet => {
  const { t } = useTranslation();
  const { decimalSeparator, formatDate } = useFormatters();
  const { germinationRatePercent, germinationTestDate } = packet;
  const date = germinationTestDate && formatDate(germinationTestDate);
  if (germinationRatePercent === null) {
    return date;
  }
  const percent = formatNumber(germinationRatePercent, decimalSeparator);
  return date
    ? t('detail.viability.rateOnDate', { percent, date })
    : t('detail.viability.rate', { percent });
};
