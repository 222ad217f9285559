import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const STYLE_BY_TONE = {
  info: {
    background: 'tintStrong',
    content: 'primary',
    icon: 'information-circle-outline',
  },
  warning: {
    background: 'warningBackground',
    content: 'warning',
    icon: 'warning-outline',
  },
  error: {
    background: 'errorBackground',
    content: 'error',
    icon: 'alert-circle-outline',
  },
};

/** An inline notice; `actions` is a list of `{label, onPress}`. */
const Banner = ({
  tone = 'warning',
  icon = STYLE_BY_TONE[tone].icon,
  title,
  message,
  actions = [],
  style,
}) => {
  const colors = useColors();
  const { background, content } = STYLE_BY_TONE[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={20} color={content} />
      <View style={styles.body}>
        {Boolean(title) && (
          <AppText variant="rowTitle" color={content} style={styles.text}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText color={content} style={styles.text}>
            {message}
          </AppText>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <AppText
                  variant="rowTitle"
                  color={content}
                  style={[styles.text, styles.actionLabel]}
                >
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: SPACING.gap,
    borderRadius: RADIUS.control,
  },
  body: { flex: 1 },
  text: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.screen,
    marginBottom: -10,
  },
  action: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Banner;
