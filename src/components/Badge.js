import { StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` names a palette token that has a `<tone>Background` counterpart. */
const Badge = ({ label, icon, tone = 'neutral' }) => {
  const colors = useColors();
  const backgroundColor = colors[`${tone}Background`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText
        variant="badge"
        color={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});

export default Badge;
