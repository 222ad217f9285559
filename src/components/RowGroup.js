import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, createStylesHook } from '../theme';
import Card from './Card';

/** A card whose children are separated by dividers. */
const RowGroup = ({ children, ...cardProps }) => {
  const styles = useStyles();
  return (
    <Card style={styles.group} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    group: { gap: 0, paddingVertical: SPACING.tiny },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  }),
);

export default RowGroup;
