import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { HEIGHT_PER_WIDTH } from '../../components/DrawnPacket';
import { createStylesHook, useColors } from '../../theme';

const MAX_WIDTH_SHARE = 0.86;
const FRAME_RADIUS = 24;
// Wider than any screen, so that the border dims everything around the frame.
const MASK_WIDTH = 1000;

/** The packet-shaped opening over the camera, or the photo that was taken. */
const PacketFrame = ({ side, photoUri, isReading }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setWidth(
      Math.min(
        layout.width * MAX_WIDTH_SHARE,
        layout.height / HEIGHT_PER_WIDTH,
      ),
    );

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={{ width, height: width * HEIGHT_PER_WIDTH }}>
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
      flex: 1,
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
