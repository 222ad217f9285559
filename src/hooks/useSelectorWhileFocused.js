import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/**
 * Like `useSelector`, except that a store change neither runs `selector` nor
 * renders while the screen is covered; the screen catches up when it is shown.
 * `selector` must return the same reference for the same state.
 */
export const useSelectorWhileFocused = selector => {
  const store = useStore();
  const navigation = useNavigation();

  const subscribe = useCallback(
    onChange => {
      const unsubscribers = [
        navigation.addListener('focus', onChange),
        store.subscribe(() => navigation.isFocused() && onChange()),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
};
