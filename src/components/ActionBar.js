import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, createStylesHook } from '../theme';

/** The row of buttons fixed to the bottom of a pushed screen. */
const ActionBar = ({ style, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.gap);
  return <View style={[styles.bar, { paddingBottom }, style]}>{children}</View>;
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      gap: SPACING.gap,
      paddingHorizontal: SPACING.screen,
      paddingTop: SPACING.gap,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
  }),
);

export default ActionBar;
