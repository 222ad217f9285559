import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme';

const MIN_SIDE_BY_SIDE_WIDTH = 340;

/**
 * Returns the styles that align month scales with window bars: the name beside
 * the bar or, on a narrow screen or with large text, above it.
 */
export const useWindowLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH ? stacked : sideBySide;
};

const sideBySide = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  name: { width: 120 },
  bar: { flex: 1 },
});

const stacked = StyleSheet.create({
  row: { gap: SPACING.small },
  name: { alignSelf: 'stretch' },
  bar: { alignSelf: 'stretch' },
});
