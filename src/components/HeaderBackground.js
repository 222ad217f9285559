import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, useColors } from '../theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

const HeaderBackground = ({ style, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.header, { paddingTop: insets.top + SPACING.gap }, style]}
    >
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.screen,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
});

export default HeaderBackground;
