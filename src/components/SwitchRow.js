import { StyleSheet, Switch, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../theme';
import AppText from './AppText';

const SwitchRow = ({ label, value, onValueChange }) => {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        hitSlop={SPACING.gap}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.border, true: colors.accent }}
        ios_backgroundColor={colors.border}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  label: { flex: 1, fontSize: 14 },
});

export default SwitchRow;
