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
  texts: { flex: 1 },
  // The arrow's touch target reaches into the padding of the card.
  stepper: { marginLeft: -SPACING.gap },
  bar: { flex: 1 },
});

const stacked = StyleSheet.create({
  row: { gap: SPACING.small },
  name: { alignSelf: 'stretch' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  stepper: { marginHorizontal: -SPACING.gap, marginBottom: -SPACING.small },
  bar: { alignSelf: 'stretch' },
});
