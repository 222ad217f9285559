import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A label and a switch that form one touch target. */
const SwitchRow = ({ label, value, onValueChange }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
    },
    label: { flex: 1, fontSize: 14 },
    track: {
      width: 46,
      padding: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.switchThumb,
    },
  }),
);

export default SwitchRow;
