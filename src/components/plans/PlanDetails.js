import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';

/** A plan's line of details, followed by the badges of `usePlanBadges`. */
const PlanDetails = ({ text, badges }) => (
  <View style={styles.details}>
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={2}
      style={styles.text}
    >
      {text}
    </AppText>
    {badges.map(badge => (
      <Badge key={badge.label} {...badge} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  text: { flexShrink: 1 },
});

export default PlanDetails;
