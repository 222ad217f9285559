import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { RADIUS, SPACING, createStylesHook } from '../theme';

const ICON_BY_ROUTE = {
  Library: 'albums',
  ThisMonth: 'leaf',
  Calendar: 'calendar',
  Settings: 'settings',
};

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tabWidth, setTabWidth] = useState(0);
  const [animatedIndex] = useState(() => new Animated.Value(state.index));

  useEffect(() => {
    const spring = Animated.spring(animatedIndex, {
      toValue: state.index,
      speed: 18,
      bounciness: 5,
      useNativeDriver: true,
    });
    spring.start();
    return spring.stop;
  }, [animatedIndex, state.index]);

  const handleLayout = ({ nativeEvent }) =>
    setTabWidth(nativeEvent.layout.width / state.routes.length);

  // Lists scroll to their top on the tabPress event.
  const selectRoute = route => {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  };

  const translateX = Animated.multiply(animatedIndex, tabWidth);

  return (
    <View
      role="tablist"
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Animated.View
        style={[styles.slot, { width: tabWidth, transform: [{ translateX }] }]}
      >
        <View style={styles.indicator} />
      </Animated.View>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = ICON_BY_ROUTE[route.name];
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectRoute(route)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <AppText
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={!isSelected && styles.unselectedLabel}
            >
              {t(`common.tab.${route.name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    slot: { position: 'absolute', top: -1, left: 0, alignItems: 'center' },
    indicator: {
      width: '76%',
      height: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: 10,
      paddingBottom: SPACING.tiny,
    },
    unselectedLabel: { fontWeight: '500' },
  }),
);

export default TabBar;
