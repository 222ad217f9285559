import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { getPacketShape } from '../../components/DrawnPacket';
import MonthBar from '../../components/MonthBar';
import PacketName from '../../components/PacketName';
import PacketThumbnail from '../../components/PacketThumbnail';
import TypeBadge from '../../components/TypeBadge';
import { usePacketActions } from '../../hooks/usePacketActions';
import { selectHasFailedUpload } from '../../store';
import { SPACING } from '../../theme';
import { isInStock } from '../../utils/packets';
import RetryUploadButton from './RetryUploadButton';
import UsedUpSwipe from './UsedUpSwipe';
import { usePacketRowText } from './usePacketRowText';

const THUMBNAIL_WIDTH = 56;
const ROW_PADDING = 14;
// Below this width, in points of unscaled text, the name takes a whole line.
const MIN_SIDE_BADGE_WIDTH = 350;

/** `showsOrigin` adds the brand and storage location, `showsAge` the seed's age. */
const PacketRow = ({ packet, showsOrigin, showsAge }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { markUsedUp } = usePacketActions();
  const { badges, details, label } = usePacketRowText(packet, {
    showsOrigin,
    showsAge,
  });
  const hasFailedUpload = useSelector(state =>
    selectHasFailedUpload(state, packet.id),
  );
  const isNarrow = width / fontScale < MIN_SIDE_BADGE_WIDTH;
  const usedUpAction = { name: 'markUsedUp', label: t('detail.markUsedUp') };

  const openPacket = () => {
    Keyboard.dismiss();
    navigation.navigate('PacketDetail', { packetId: packet.id });
  };

  const renderRow = isMoving => (
    <>
      <Card
        aria-label={label}
        accessibilityActions={isInStock(packet) ? [usedUpAction] : []}
        onAccessibilityAction={() => markUsedUp(packet)}
        disabled={isMoving}
        onPress={openPacket}
        style={styles.card}
      >
        <View style={!isInStock(packet) && styles.faded}>
          <PacketThumbnail packet={packet} width={THUMBNAIL_WIDTH} />
        </View>
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <PacketName packet={packet} style={styles.name} />
            {!isNarrow && <TypeBadge type={packet.type} />}
          </View>
          {details !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
          {(isNarrow || badges.length > 0) && (
            <View style={styles.badges}>
              {isNarrow && <TypeBadge type={packet.type} />}
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
          <MonthBar packet={packet} style={styles.monthBar} />
        </View>
      </Card>
      {hasFailedUpload && (
        <RetryUploadButton packet={packet} style={styles.retry} />
      )}
    </>
  );

  return (
    <UsedUpSwipe
      packet={packet}
      renderRow={renderRow}
      onSwipe={() => markUsedUp(packet)}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: ROW_PADDING,
  },
  faded: { opacity: 0.5 },
  body: { flex: 1, alignSelf: 'center', gap: SPACING.tiny },
  titleRow: { flexDirection: 'row', gap: SPACING.small },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny },
  monthBar: { marginTop: SPACING.tiny },
  // The offset includes the card's border.
  retry: {
    top: ROW_PADDING + 1,
    left: ROW_PADDING + 1,
    ...getPacketShape(THUMBNAIL_WIDTH),
  },
});

export default memo(PacketRow);
