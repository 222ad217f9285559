import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { getPacketShape } from '../../components/DrawnPacket';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { RADIUS, SPACING, createStylesHook } from '../../theme';
import { PACKET_SIDES } from '../../utils/packets';
import PhotoSlot from './PhotoSlot';

const THUMBNAIL_SHAPE = getPacketShape(40);

/** The collapsible block with the packet's `photos` and its recognized text. */
const PhotosCard = ({ wasRead, photos, rawText, onPhotoChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const storedPhoto = usePhotoUri(photos[0]?.key ?? null, 'thumbnail');
  const uri = photos[0]?.uri ?? storedPhoto.uri;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={[styles.thumbnail, THUMBNAIL_SHAPE]}>
          {uri ? (
            <Image
              accessibilityLabel=""
              source={{ uri }}
              style={THUMBNAIL_SHAPE}
            />
          ) : (
            <Icon name="camera-outline" color="textSecondary" />
          )}
        </View>
        <View style={styles.titles}>
          <AppText variant="rowTitle">
            {wasRead ? t('form.photos.scanTitle') : t('form.photos.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {wasRead
              ? t('form.photos.scanSubtitle')
              : t('form.photos.subtitle')}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded && (
        <View style={styles.slots}>
          {PACKET_SIDES.map(side => (
            <PhotoSlot
              key={side}
              side={side}
              photo={photos.find(photo => photo.side === side)}
              onView={() =>
                navigation.navigate('PhotoViewer', {
                  photos,
                  initialSide: side,
                })
              }
              onChange={photoUri => onPhotoChange(side, photoUri)}
            />
          ))}
        </View>
      )}
      {isExpanded && Boolean(rawText) && (
        <View style={styles.rawText}>
          <AppText variant="label" color="textSecondary">
            {t('form.photos.rawText')}
          </AppText>
          <AppText selectable variant="caption">
            {rawText}
          </AppText>
        </View>
      )}
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { padding: SPACING.gap },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    thumbnail: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.tint,
    },
    titles: { flex: 1 },
    slots: { flexDirection: 'row', gap: SPACING.gap, paddingTop: SPACING.tiny },
    rawText: {
      gap: SPACING.tiny,
      padding: SPACING.gap,
      borderRadius: RADIUS.control,
      backgroundColor: colors.background,
    },
  }),
);

export default PhotosCard;
