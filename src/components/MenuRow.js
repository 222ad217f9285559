import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, createStylesHook, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row that opens something or runs an action; put it in a RowGroup. */
const MenuRow = ({
  icon,
  label,
  value,
  isDestructive = false,
  isLoading = false,
  onPress,
}) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      disabled={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
        <Icon
          name={icon}
          size={18}
          color={isDestructive ? 'error' : 'primary'}
        />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="bodyMedium"
          color={isDestructive ? 'error' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
        {Boolean(value) && (
          <AppText variant="caption" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingVertical: SPACING.small,
    },
    iconTile: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: colors.tint,
    },
    destructiveTile: { backgroundColor: colors.errorBackground },
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.small,
    },
    label: { flexShrink: 1, fontSize: 16 },
    value: { flexShrink: 1 },
  }),
);

export default MenuRow;
