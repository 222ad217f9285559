import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPacketIllustration } from '../../assets/illustrations';
import AppText from '../../components/AppText';
import Illustration from '../../components/Illustration';
import MonthBar from '../../components/MonthBar';
import Touchable from '../../components/Touchable';
import { useFormatters } from '../../context/FormattersProvider';
import { RADIUS, SPACING, createStylesHook } from '../../theme';
import {
  EMPTY_PACKET_FIELDS,
  getPacketTitle,
  isInStock,
} from '../../utils/packets';
import { useWindowLayout } from './useWindowLayout';

/** A packet's window bars, with a marker for each of the optional `plans`. */
const WindowRow = ({ packet, plans, axis, isLast }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useWindowLayout();
  const navigation = useNavigation();
  const { describeWindows } = useFormatters();
  const isUsedUp = !isInStock(packet);
  const label = [
    getPacketTitle(packet),
    isUsedUp ? t('calendar.plan.notInStock') : describeWindows(packet),
    plans && t('calendar.sowingCount', { count: plans.length }),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join('. ')}
      onPress={() =>
        navigation.navigate('PacketDetail', { packetId: packet.id })
      }
      style={[styles.row, layout.row, isLast && styles.lastRow]}
    >
      <View style={[styles.name, layout.name]}>
        <Illustration illustration={getPacketIllustration(packet)} size={26} />
        <View style={layout.texts}>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {packet.name}
          </AppText>
          {Boolean(packet.variety) && (
            <AppText
              variant="variety"
              color="accentText"
              numberOfLines={1}
              style={styles.detail}
            >
              {packet.variety}
            </AppText>
          )}
          {isUsedUp && (
            <AppText variant="label" color="warning" style={styles.detail}>
              {t('calendar.plan.notInStock')}
            </AppText>
          )}
        </View>
      </View>
      <View aria-hidden style={layout.bar}>
        <MonthBar
          packet={isUsedUp ? EMPTY_PACKET_FIELDS : packet}
          size="medium"
          axis={axis}
          markers={plans}
        />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    // The rows are virtualized one by one, so each draws its part of a card.
    row: {
      padding: SPACING.gap,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    lastRow: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
    title: { flexShrink: 1, fontSize: 14 },
    detail: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
  }),
);

export default memo(WindowRow);
