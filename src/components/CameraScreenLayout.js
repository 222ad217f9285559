import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING, createStylesHook } from '../theme';
import IconButton from './IconButton';
import SegmentedControl from './SegmentedControl';

/**
 * A dark full screen over `background`, with a top bar: Close, a switch between
 * `sides` when there are two, and `action`.
 */
const CameraScreenLayout = ({
  background,
  sides,
  side,
  onSideChange,
  action,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + SPACING.gap,
    paddingBottom: insets.bottom + SPACING.card,
  };
  return (
    <View style={styles.screen}>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        {background}
      </View>
      <View style={[styles.overlay, padding]}>
        <View style={styles.topBar}>
          <IconButton
            icon="close"
            variant="camera"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          {sides.length > 1 && (
            <SegmentedControl
              variant="header"
              label={t('scan.sideLabel')}
              options={sides.map(value => ({
                value,
                label: t(`scan.side.${value}`),
              }))}
              value={side}
              onChange={onSideChange}
              style={styles.sideSwitch}
            />
          )}
          <View style={styles.action}>{action}</View>
        </View>
        {children}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: {
      flex: 1,
      backgroundColor: colors.cameraBackground,
    },
    background: { overflow: 'hidden' },
    overlay: {
      flex: 1,
      justifyContent: 'space-between',
      gap: SPACING.card,
      paddingHorizontal: SPACING.screen,
      pointerEvents: 'box-none',
    },
    topBar: {
      zIndex: 1,
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: SPACING.small,
    },
    sideSwitch: {
      flex: 1,
      maxWidth: 230,
      backgroundColor: colors.cameraControl,
    },
    action: { width: MIN_TOUCH_SIZE },
  }),
);

export default CameraScreenLayout;
