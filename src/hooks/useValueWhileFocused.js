import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns `value` while the screen is focused, and its last such value (at first
 * `initialValue`) while it is covered. A hidden list measures its rows as empty
 * and would mount every row that arrives. `value` must be referentially stable.
 */
export const useValueWhileFocused = (value, initialValue) => {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(isFocused ? value : initialValue);
  if (isFocused && heldValue !== value) {
    setHeldValue(value);
  }
  return isFocused ? value : heldValue;
};
