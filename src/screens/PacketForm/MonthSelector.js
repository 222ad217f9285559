import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useFormatters } from '../../context/FormattersProvider';
import {
  CHROME_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  createStylesHook,
} from '../../theme';
import { ALL_MONTHS } from '../../utils/months';

const GAP = 5;
// On a narrower screen, six months in a row are smaller than a touch target.
const MIN_WIDTH_FOR_SIX = 340;
const SELECTED_TEXT_COLOR = {
  indoor: 'onWindow',
  outdoor: 'onWindow',
  harvest: 'onHarvest',
};

/** Twelve toggles in the colour of `windowName`. */
const MonthSelector = ({ label, windowName, months, onChange }) => {
  const styles = useStyles();
  const { formatMonth } = useFormatters();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_SIX;

  const toggleMonth = toggledMonth =>
    onChange(
      ALL_MONTHS.filter(
        month => months.includes(month) !== (month === toggledMonth),
      ),
    );

  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {ALL_MONTHS.map(month => {
        const isSelected = months.includes(month);
        return (
          <Touchable
            key={month}
            role="checkbox"
            aria-label={`${label}, ${formatMonth(month)}`}
            aria-checked={isSelected}
            onPress={() => toggleMonth(month)}
            style={isNarrow ? styles.fourPerRow : styles.sixPerRow}
          >
            <View style={[styles.month, isSelected && styles[windowName]]}>
              <AppText
                variant="label"
                color={isSelected ? SELECTED_TEXT_COLOR[windowName] : 'text'}
                maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              >
                {formatMonth(month, 'short')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
    sixPerRow: { width: '16.66%', padding: GAP / 2 },
    fourPerRow: { width: '25%', padding: GAP / 2 },
    month: {
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.iconButton,
      backgroundColor: colors.tint,
    },
    indoor: { backgroundColor: colors.indoor },
    outdoor: { backgroundColor: colors.outdoor },
    harvest: { backgroundColor: colors.harvest },
  }),
);

export default MonthSelector;
