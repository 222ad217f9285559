import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 76;

const Toast = ({ message, actions, clearance, onActionPress }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + BOTTOM_OFFSET + clearance;
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fadeIn = Animated.timing(opacity, {
      toValue: 1,
      duration: 150,
      useNativeDriver: true,
    });
    fadeIn.start();
    return fadeIn.stop;
  }, [opacity]);

  return (
    <Animated.View role="status" style={[styles.toast, { opacity, bottom }]}>
      <AppText
        color="toastText"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map(action => (
          <Touchable
            key={action.label}
            onPress={() => onActionPress(action)}
            style={styles.action}
          >
            <AppText
              variant="rowTitle"
              color="toastAction"
              maxFontSizeMultiplier={1.5}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Animated.View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SPACING.gap,
      right: SPACING.gap,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: SPACING.small,
      borderRadius: RADIUS.control,
      backgroundColor: colors.toastBackground,
      boxShadow: `0 4px 16px ${colors.shadowStrong}`,
    },
    message: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 160,
      paddingHorizontal: SPACING.small,
      paddingVertical: 14,
    },
    actions: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
    },
    action: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: SPACING.small,
    },
    actionLabel: { fontSize: 15 },
  }),
);

export default Toast;
