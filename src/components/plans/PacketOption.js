import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../context/FormattersProvider';
import { isSowableInMonth } from '../../planning/monthSowings';
import { SPACING, createStylesHook } from '../../theme';
import { getMonth } from '../../utils/dates';
import {
  SOWING_METHODS,
  getSowingMonths,
  isInStock,
} from '../../utils/packets';
import { joinDetails } from '../../utils/text';
import Touchable from '../Touchable';
import PacketSummary from './PacketSummary';
import PlanDetails from './PlanDetails';

const PacketOption = ({ packet, date, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonthRanges } = useFormatters();
  const windows = joinDetails(
    SOWING_METHODS.map(method => {
      const ranges = formatMonthRanges(getSowingMonths(packet, method));
      return ranges && `${t(`common.window.${method}`)} ${ranges}`;
    }),
  );
  const badges = [];
  if (!isInStock(packet)) {
    badges.push({ label: t('common.status.usedUp'), tone: 'neutral' });
  } else if (isSowableInMonth(packet, getMonth(date))) {
    badges.push({ label: t('calendar.picker.inSeason'), tone: 'vegetable' });
  }

  return (
    <Touchable onPress={() => onSelect(packet)} style={styles.option}>
      <PacketSummary packet={packet}>
        <PlanDetails text={windows || t('common.noWindows')} badges={badges} />
      </PacketSummary>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      paddingHorizontal: SPACING.screen,
      paddingVertical: 10,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
  }),
);

export default memo(PacketOption);
