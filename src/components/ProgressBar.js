import { StyleSheet, View } from 'react-native';
import { createStylesHook, RADIUS } from '../theme';

/** `fraction` runs from 0 to 1. */
const ProgressBar = ({ label, fraction }) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      height: 8,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.tintStrong,
    },
    fill: {
      flex: 1,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent,
    },
  }),
);

export default ProgressBar;
