import { StyleSheet, View } from 'react-native';
import {
  CHROME_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const COLORS_BY_VARIANT = {
  surface: {
    track: 'segmentTrack',
    text: 'text',
    selected: 'segmentSelected',
    selectedText: 'primary',
  },
  header: {
    track: 'headerControl',
    text: 'onHeader',
    selected: 'headerControlSelected',
    selectedText: 'onHeaderControlSelected',
  },
};

/** `options` is a list of `{value, label}`; long labels wrap to a new row. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
  style,
}) => {
  const colors = useColors();
  const tokens = COLORS_BY_VARIANT[variant];
  const selectedStyle = { backgroundColor: colors[tokens.selected] };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[tokens.track] }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="label"
                color={isSelected ? tokens.selectedText : tokens.text}
                maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.control,
  },
  target: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.tiny,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.control - 3,
  },
  label: { fontSize: 14, textAlign: 'center' },
});

export default SegmentedControl;
