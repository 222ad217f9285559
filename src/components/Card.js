import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, createStylesHook } from '../theme';
import Touchable from './Touchable';

/** A surface with padding and a gap; with `onPress` it is also a button. */
const Card = ({ style, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      gap: SPACING.gap,
      padding: SPACING.card,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
  }),
);

export default Card;
