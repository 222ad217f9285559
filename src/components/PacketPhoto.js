import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { createStylesHook } from '../theme';
import { getPacketShape } from './DrawnPacket';
import Icon from './Icon';
import Touchable from './Touchable';

/** A button that shows `photo`: `{side, key}` or, before it is saved, `{side, uri}`. */
const PacketPhoto = ({ photo, width, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const storedPhoto = usePhotoUri(photo.key ?? null, 'thumbnail');
  const uri = photo.uri ?? storedPhoto.uri;
  return (
    <Touchable
      aria-label={t(`scan.viewPhoto.${photo.side}`)}
      onPress={onPress}
      style={[styles.frame, getPacketShape(width)]}
    >
      {uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          contentFit="cover"
          style={styles.image}
        />
      ) : (
        <Icon name="cloud-download-outline" size={28} color="textSecondary" />
      )}
      <View style={styles.zoomMark}>
        <Icon name="expand" size={14} color="onHeader" />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.tint,
    },
    image: { width: '100%', height: '100%' },
    zoomMark: {
      position: 'absolute',
      right: 6,
      bottom: 6,
      padding: 5,
      borderRadius: 8,
      backgroundColor: colors.cameraScrim,
    },
  }),
);

export default PacketPhoto;
