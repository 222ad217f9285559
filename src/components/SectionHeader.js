import { StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A section title, optionally with an icon tile in the `iconColor` token. */
const SectionHeader = ({
  title,
  detail,
  icon,
  iconColor = 'accent',
  style,
}) => {
  const colors = useColors();
  return (
    <View style={[styles.row, style]}>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors[iconColor] }]}>
          <Icon name={icon} size={18} color="onWindow" />
        </View>
      )}
      <AppText
        role="heading"
        variant="section"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.5}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: SPACING.tiny,
  },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  title: { flex: 1 },
});

export default SectionHeader;
