import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useFormatters } from '../../context/FormattersProvider';
import { findNextSowingMonth } from '../../planning/monthSowings';
import { shiftMonth } from '../../utils/months';
import { isInStock } from '../../utils/packets';

const MAX_NAME_COUNT = 3;

/** Says that `month` has nothing to sow, and what opens next among `packets`. */
const EmptyMonth = ({ packets, month, isCurrentMonth, onShiftMonth }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();

  const listNames = nextPackets => {
    const names = [...new Set(nextPackets.map(({ name }) => name))];
    const list = names.slice(0, MAX_NAME_COUNT).join(', ');
    const moreCount = names.length - MAX_NAME_COUNT;
    return moreCount > 0
      ? t('calendar.listWithMore', { list, moreCount })
      : list;
  };

  const getNextStep = () => {
    const next = findNextSowingMonth(packets, month);
    if (next) {
      const nextMonth = formatMonth(shiftMonth(month, next.monthOffset));
      const names = listNames(next.packets);
      return {
        message: t('thisMonth.empty.next', { month: nextMonth, names }),
        label: t('thisMonth.empty.showNext', { month: nextMonth }),
        onPress: () => onShiftMonth(next.monthOffset),
      };
    }
    if (packets.some(isInStock)) {
      return {
        message: t('thisMonth.empty.noMonths'),
        label: t('thisMonth.empty.openLibrary'),
        onPress: () => navigation.navigate('Library'),
      };
    }
    return {
      message: t('thisMonth.empty.noStock'),
      label: t('library.scanPacket'),
      icon: 'scan',
      onPress: () => navigation.navigate('Scan'),
    };
  };

  const { message, ...buttonProps } = getNextStep();
  return (
    <EmptyState
      title={
        isCurrentMonth
          ? t('thisMonth.empty.title')
          : t('thisMonth.empty.otherMonthTitle', { month: formatMonth(month) })
      }
      message={message}
    >
      <Button {...buttonProps} />
    </EmptyState>
  );
};

export default EmptyMonth;
