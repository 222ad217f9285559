import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import CheckCircle from '../../components/plans/CheckCircle';
import PacketSummary from '../../components/plans/PacketSummary';
import { usePlanDateFormat } from '../../components/plans/usePlanDateFormat';
import { useFormatters } from '../../context/FormattersProvider';
import { useToday } from '../../context/TodayProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '../../theme';
import { getYear } from '../../utils/dates';
import { getPacketTitle } from '../../utils/packets';
import { joinDetails } from '../../utils/text';

const MIN_CHECKBOX_WIDTH = 160;

const SuggestionRow = ({
  packet,
  date,
  method,
  hasWindow,
  existingPlan,
  isSelected,
  onChange,
  onAdjust,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { formatDate } = useFormatters();
  const { formatPlanDate } = usePlanDateFormat();
  const methodName = t(`common.window.${method}`);
  // Without a window, the date and method are only a starting point.
  const isUndecided = !hasWindow && !isSelected;

  const describeState = () => {
    if (existingPlan && !isSelected) {
      return t(`calendar.season.existing.${existingPlan.status}`, {
        date: formatPlanDate(existingPlan.date),
      });
    }
    return isUndecided ? t('common.noWindows') : methodName;
  };

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={getPacketTitle(packet)}
        onPress={() => onChange([packet.id], { isSelected: !isSelected })}
        style={[styles.checkbox, { flexBasis: MIN_CHECKBOX_WIDTH * fontScale }]}
      >
        <CheckCircle isChecked={isSelected} />
        <PacketSummary packet={packet}>
          <AppText variant="caption" color="textSecondary">
            {describeState()}
          </AppText>
        </PacketSummary>
      </Touchable>
      <Touchable
        aria-label={t('calendar.season.adjust', {
          packet: getPacketTitle(packet),
          sowing: joinDetails([formatPlanDate(date), methodName]),
        })}
        onPress={() => onAdjust(packet.id)}
        style={[styles.date, isSelected && styles.selectedDate]}
      >
        <AppText variant="label" color="primary" style={styles.dateText}>
          {isUndecided
            ? t('calendar.season.chooseDate')
            : formatDate(date, 'shortDayMonth')}
        </AppText>
        {getYear(date) !== getYear(today) && (
          <AppText variant="badge" color="primary">
            {getYear(date)}
          </AppText>
        )}
      </Touchable>
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACING.small,
      padding: SPACING.gap,
    },
    checkbox: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
    },
    date: {
      minWidth: 72,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.small,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.tintStrong,
    },
    selectedDate: { backgroundColor: colors.tintStrong },
    dateText: { fontSize: 14 },
  }),
);

export default memo(SuggestionRow);
