import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createStylesHook, useColors } from '../../theme';

const FRAME_RADIUS = 24;
// Wider than any screen, so that the border dims everything around the frame.
const MASK_WIDTH = 1000;

/** The packet-shaped opening over the camera, or the photo that was taken. */
const PacketFrame = ({ size, side, photoUri, isReading }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.area]}>
      <View style={size}>
        <View style={[styles.mask, Boolean(photoUri) && styles.opaqueMask]} />
        <View style={[styles.frame, Boolean(photoUri) && styles.filledFrame]}>
          {photoUri && (
            <Image
              accessibilityLabel={t(`scan.photo.${side}`)}
              source={{ uri: photoUri }}
              contentFit="contain"
              style={styles.photo}
            />
          )}
          {isReading && (
            <View style={[StyleSheet.absoluteFill, styles.reading]}>
              <ActivityIndicator
                aria-hidden
                size="large"
                color={colors.onHeader}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    area: {
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    mask: {
      position: 'absolute',
      inset: -MASK_WIDTH,
      borderWidth: MASK_WIDTH,
      borderRadius: MASK_WIDTH + FRAME_RADIUS,
      borderColor: colors.cameraScrim,
    },
    opaqueMask: { borderColor: colors.cameraBackground },
    frame: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: FRAME_RADIUS,
      borderWidth: 3,
      borderColor: colors.onHeader,
    },
    filledFrame: { backgroundColor: colors.cameraBackground },
    photo: { flex: 1 },
    reading: { justifyContent: 'center', backgroundColor: colors.cameraScrim },
  }),
);

export default PacketFrame;
