import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../components/Toast';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const ToastContext = createContext(null);
const SetClearanceContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [clearance, setClearance] = useState(0);

  const showToast = useCallback(
    (message, actions = []) => setToast({ message, actions }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.actions.length > 0 ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const handleActionPress = action => {
    setToast(null);
    action.onPress();
  };

  return (
    <ToastContext value={showToast}>
      <SetClearanceContext value={setClearance}>{children}</SetClearanceContext>
      {toast && (
        <Toast
          {...toast}
          clearance={clearance}
          onActionPress={handleActionPress}
        />
      )}
    </ToastContext>
  );
};

/**
 * Returns `showToast(message, actions)`, where `actions` is an optional list of
 * `{label, onPress}`. A new toast replaces the visible one.
 */
export const useToast = () => useContext(ToastContext);

/** Raises toasts by `height` while the screen is focused, to clear a floating button. */
export const useToastClearance = height => {
  const setClearance = useContext(SetClearanceContext);
  useFocusEffect(
    useCallback(() => {
      setClearance(height);
      return () => setClearance(0);
    }, [height, setClearance]),
  );
};
