import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import HeaderBackground from '../../components/HeaderBackground';
import PacketThumbnail from '../../components/PacketThumbnail';
import Touchable from '../../components/Touchable';
import TypeBadge from '../../components/TypeBadge';
import { useToday } from '../../context/TodayProvider';
import { isSowableInMonth } from '../../planning/monthSowings';
import { CHROME_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { getMonth } from '../../utils/dates';
import { getPacketPhotos, isInStock } from '../../utils/packets';
import { getViabilityWarning } from '../../utils/viability';
import { TOP_BAR_HEIGHT } from './DetailTopBar';

const THUMBNAIL_WIDTH = 96;
const MAX_LARGE_NAME_LENGTH = 10;

const PacketHero = ({ packet, onViabilityPress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const photos = getPacketPhotos(packet);
  const thumbnail = <PacketThumbnail packet={packet} width={THUMBNAIL_WIDTH} />;

  const openPhotos = () =>
    navigation.navigate('PhotoViewer', { photos, initialSide: photos[0].side });

  return (
    <HeaderBackground
      style={[styles.hero, { paddingTop: insets.top + TOP_BAR_HEIGHT }]}
    >
      {photos.length > 0 ? (
        <Touchable aria-label={t('detail.viewPhotos')} onPress={openPhotos}>
          {thumbnail}
        </Touchable>
      ) : (
        thumbnail
      )}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={
            packet.name.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'title'
          }
          color="onHeader"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {packet.name}
        </AppText>
        {Boolean(packet.variety) && (
          <AppText
            variant="variety"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.variety}
          >
            {packet.variety}
          </AppText>
        )}
        <View style={styles.badges}>
          <TypeBadge type={packet.type} />
          {isSowableInMonth(packet, getMonth(today)) && (
            <Badge label={t('detail.sowNow')} tone="herb" />
          )}
          {!isInStock(packet) && <Badge label={t('common.status.usedUp')} />}
        </View>
        {getViabilityWarning(packet, today) && (
          <Touchable onPress={onViabilityPress} style={styles.viability}>
            <Badge
              label={t('library.checkViability')}
              tone="warning"
              icon="help-circle"
            />
          </Touchable>
        )}
      </View>
    </HeaderBackground>
  );
};

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1, gap: 2 },
  variety: { fontSize: 17, lineHeight: 22 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingTop: SPACING.small,
  },
  // The touch target overlaps the spacing around the badge.
  viability: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.small,
  },
});

export default PacketHero;
