import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import CameraScreenLayout from '../../components/CameraScreenLayout';
import IconButton from '../../components/IconButton';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { SPACING, useColors } from '../../theme';
import { useZoom } from './useZoom';

const BUTTON_ZOOM_FACTOR = 1.6;

/** `photos` is a list of `{side, key}` or, before they are saved, `{side, uri}`. */
const PhotoViewerScreen = ({ route }) => {
  const { photos, initialSide } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const { gesture, transform, zoomBy, resetZoom } = useZoom();
  const [side, setSide] = useState(initialSide);
  const photo = photos.find(candidate => candidate.side === side);
  const fullPhoto = usePhotoUri(photo.key ?? null, 'full');
  const thumbnail = usePhotoUri(photo.key ?? null, 'thumbnail');
  const uri = photo.uri ?? fullPhoto.uri ?? thumbnail.uri;

  const showSide = nextSide => {
    resetZoom();
    setSide(nextSide);
  };

  const background = uri && (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, { transform }]}>
          <Image
            accessibilityLabel={t(`scan.photo.${side}`)}
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );

  return (
    <CameraScreenLayout
      background={background}
      sides={photos.map(candidate => candidate.side)}
      side={side}
      onSideChange={showSide}
    >
      {fullPhoto.isLoading && (
        <ActivityIndicator
          aria-label={t('scan.loadingPhoto')}
          size="large"
          color={colors.onHeader}
        />
      )}
      {!uri && !fullPhoto.isLoading && (
        <AppText color="onHeader" style={styles.message}>
          {t('scan.photoUnavailable')}
        </AppText>
      )}
      <View style={styles.zoomButtons}>
        <IconButton
          icon="remove"
          variant="camera"
          label={t('scan.zoomOut')}
          isDisabled={!uri}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="add"
          variant="camera"
          label={t('scan.zoomIn')}
          isDisabled={!uri}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </CameraScreenLayout>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { textAlign: 'center' },
  zoomButtons: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.gap },
});

export default PhotoViewerScreen;
