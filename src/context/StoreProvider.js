import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { createAppStore } from '../store';
import { useServices } from './ServicesProvider';

export const StoreProvider = ({ children }) => {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));

  useEffect(() => store.start(), [store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Provider store={store}>
      <QueryClientProvider client={store.queryClient}>
        {children}
      </QueryClientProvider>
    </Provider>
  );
};
