import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../theme';

const MIN_FIELD_WIDTH = 130;

/** Fields side by side, or stacked when the screen or font size requires it. */
const FieldRow = ({ children }) => {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_FIELD_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  field: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
