import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends `appState` to each listener of the mocked AppState that is still subscribed. */
export const changeAppState = appState =>
  act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    calls
      .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
      .forEach(([, listener]) => listener(appState));
  });
