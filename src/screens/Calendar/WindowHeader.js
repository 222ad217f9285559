import { StyleSheet, View } from 'react-native';
import MonthScale from '../../components/MonthScale';
import { RADIUS, SPACING, createStylesHook } from '../../theme';
import { useWindowLayout } from './useWindowLayout';

/** The top of the card of WindowRows; `children` sit in the name column. */
const WindowHeader = ({ axis, children }) => {
  const styles = useStyles();
  const layout = useWindowLayout();
  return (
    <View style={[layout.row, styles.header]}>
      <View style={layout.name}>{children}</View>
      <MonthScale axis={axis} style={[layout.bar, styles.scale]} />
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: {
      rowGap: 0,
      paddingHorizontal: SPACING.gap,
      borderWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    scale: { paddingVertical: SPACING.small },
  }),
);

export default WindowHeader;
