import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { SPACING, createStylesHook } from '../../theme';

const SHUTTER_SIZE = 80;

const ScanControls = ({
  hasCamera,
  hasPhoto,
  hasFrontPhoto,
  canCapture,
  isReading,
  onCapture,
  onChoosePhoto,
  onRetake,
  onRead,
  onAddManually,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();

  if (isReading) {
    return <View style={styles.row} />;
  }

  if (hasPhoto || (hasFrontPhoto && !hasCamera)) {
    return (
      <View style={styles.row}>
        <Button
          variant="camera"
          label={hasPhoto ? t('scan.retake') : t('scan.choosePhoto')}
          onPress={hasPhoto ? onRetake : onChoosePhoto}
          style={styles.wideButton}
        />
        <Button
          variant="cameraPrimary"
          label={t('scan.read')}
          isDisabled={!hasFrontPhoto}
          onPress={onRead}
          style={styles.wideButton}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <IconButton
          icon="images-outline"
          variant="camera"
          label={t('scan.choosePhoto')}
          onPress={onChoosePhoto}
        />
      </View>
      <Touchable
        aria-label={t('scan.takePhoto')}
        disabled={!canCapture}
        onPress={onCapture}
        style={[styles.shutter, !canCapture && styles.disabled]}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <View style={styles.side}>
        {hasFrontPhoto ? (
          <Button
            variant="camera"
            isCompact
            label={t('scan.skipBack')}
            onPress={onRead}
            style={styles.skipButton}
          />
        ) : (
          <IconButton
            icon="create-outline"
            variant="camera"
            label={t('scan.addManually')}
            onPress={onAddManually}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      minHeight: SHUTTER_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
    },
    wideButton: { flex: 1, paddingHorizontal: SPACING.small },
    side: { flex: 1, alignItems: 'center' },
    skipButton: { maxWidth: '100%', paddingHorizontal: 10 },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: SPACING.tiny,
      borderRadius: SHUTTER_SIZE / 2,
      borderWidth: 3,
      borderColor: colors.onHeader,
    },
    shutterDisc: {
      flex: 1,
      borderRadius: SHUTTER_SIZE / 2,
      backgroundColor: colors.onHeader,
    },
    disabled: { opacity: 0.4 },
  }),
);

export default ScanControls;
