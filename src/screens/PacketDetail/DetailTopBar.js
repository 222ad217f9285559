import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import HeaderBackground from '../../components/HeaderBackground';
import IconButton from '../../components/IconButton';
import { CHROME_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme';

/** The height of the bar below the status bar. */
export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.gap;

const BACKGROUND_FADE_RANGE = [0, SPACING.gap];
const TITLE_FADE_RANGE = [60, 110];

/** The fixed buttons; a background and `title` fade in as the hero scrolls away. */
const DetailTopBar = ({ title, scrollY, onEdit, onMore }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const getFadeStyle = inputRange => ({
    opacity: scrollY.interpolate({
      inputRange,
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  });

  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING.gap }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, getFadeStyle(BACKGROUND_FADE_RANGE)]}
      >
        <HeaderBackground style={styles.fill} />
      </Animated.View>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Animated.View
        aria-hidden
        style={[styles.title, getFadeStyle(TITLE_FADE_RANGE)]}
      >
        <AppText
          variant="section"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
      </Animated.View>
      <IconButton
        icon="create-outline"
        label={t('detail.edit')}
        onPress={onEdit}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('detail.more')}
        onPress={onMore}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.gap,
  },
  fill: { flex: 1 },
  title: { flex: 1, paddingLeft: SPACING.tiny },
});

export default DetailTopBar;
