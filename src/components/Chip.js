import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, createStylesHook } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** One option of a group. The touch target is taller than the visible pill. */
const Chip = ({ label, isSelected, onPress, role = 'radio' }) => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant="bodyMedium"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    pill: {
      minWidth: MIN_TOUCH_SIZE,
      alignItems: 'center',
      paddingHorizontal: 13,
      paddingVertical: 7,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedPill: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    label: { fontSize: 14 },
  }),
);

export default Chip;
