import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'tintStrong', content: 'primary' },
  danger: { background: 'error', content: 'onError' },
  camera: { background: 'cameraControl', content: 'onHeader' },
  cameraPrimary: {
    background: 'headerControlSelected',
    content: 'onHeaderControlSelected',
  },
  text: { background: 'transparent', content: 'accentText' },
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  const { background, content } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        (isCompact || variant === 'text') && styles.compact,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant="rowTitle"
        color={content}
        maxFontSizeMultiplier={1.5}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
  compactLabel: { fontSize: 14, lineHeight: 18 },
});

export default Button;
