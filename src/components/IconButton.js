import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const COLORS_BY_VARIANT = {
  header: { background: 'headerControl', content: 'onHeader' },
  camera: { background: 'cameraControl', content: 'onHeader' },
  tinted: { background: 'tintStrong', content: 'primary' },
  plain: { background: 'transparent', content: 'text' },
};

const IconButton = ({
  icon,
  label,
  variant = 'header',
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  const { background, content } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconButton,
  },
  disabled: { opacity: 0.35 },
});

export default IconButton;
