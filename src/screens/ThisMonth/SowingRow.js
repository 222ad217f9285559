import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import PacketName from '../../components/PacketName';
import PacketThumbnail from '../../components/PacketThumbnail';
import Touchable from '../../components/Touchable';
import { useFormatters } from '../../context/FormattersProvider';
import { usePlanSheet } from '../../context/PlanSheetProvider';
import { SPACING } from '../../theme';
import { getMonth } from '../../utils/dates';
import { getPacketTitle } from '../../utils/packets';
import { usePlanSummaries } from './usePlanSummaries';

const MAX_SIDE_BUTTON_FONT_SCALE = 1.3;

/** A packet to sow by `method` in `yearMonth`; a null `endMonth` is all year. */
const SowingRow = ({ packet, method, endMonth, yearMonth }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatMonth } = useFormatters();
  const { openNewPlan } = usePlanSheet();
  const planSummaries = usePlanSummaries(packet, method, yearMonth);
  const packetId = packet.id;
  const title = getPacketTitle(packet);
  const isLastMonth = endMonth === getMonth(yearMonth);
  const isStacked = fontScale > MAX_SIDE_BUTTON_FONT_SCALE;

  const describeWindowEnd = () => {
    if (endMonth === null) {
      return t('thisMonth.allYear');
    }
    return isLastMonth
      ? t('thisMonth.lastMonth')
      : t('thisMonth.until', { month: formatMonth(endMonth) });
  };
  const windowEnd = describeWindowEnd();

  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <Touchable
        aria-label={[title, windowEnd]
          .concat(planSummaries.map(({ text }) => text))
          .join(', ')}
        onPress={() => navigation.navigate('PacketDetail', { packetId })}
        style={[styles.row, styles.packet, !isStacked && styles.fill]}
      >
        <PacketThumbnail packet={packet} width={44} />
        <View style={styles.fill}>
          <PacketName packet={packet} />
          <AppText
            variant={isLastMonth ? 'label' : 'caption'}
            color={isLastMonth ? 'warning' : 'textSecondary'}
          >
            {windowEnd}
          </AppText>
          {planSummaries.map(({ icon, text }) => (
            <View key={icon} style={[styles.row, styles.plan]}>
              <Icon name={icon} size={14} color="accent" />
              <AppText variant="label" color="accentText" style={styles.fill}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </Touchable>
      <Button
        label={t('thisMonth.planIt')}
        aria-label={t('thisMonth.planLabel', {
          title,
          method: t(`common.window.${method}`),
        })}
        variant="secondary"
        isCompact
        onPress={() => openNewPlan({ packetId, method, month: yearMonth })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.small, marginBottom: SPACING.gap, padding: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  packet: { gap: SPACING.gap },
  plan: { gap: SPACING.tiny, paddingTop: 2 },
  fill: { flex: 1 },
});

export default memo(SowingRow);
