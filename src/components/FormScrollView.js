import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../theme';

const TrackFieldContext = createContext(null);

/**
 * A ScrollView that keeps the focused field, with its error, in view when the
 * keyboard shrinks it. iOS does not, and Android reveals only the input.
 */
const FormScrollView = props => {
  const scrollViewRef = useRef(null);
  const focusedField = useRef(null);
  const viewport = useRef({ top: 0, height: Infinity });

  const revealField = useCallback(() => {
    const scrollView = scrollViewRef.current;
    focusedField.current?.measureLayout(
      scrollView.getInnerViewRef(),
      (_left, top, _width, height) => {
        const y = Math.min(
          top,
          top + height + SPACING.gap - viewport.current.height,
        );
        if (y > viewport.current.top) {
          scrollView.scrollTo({ y });
        }
      },
    );
  }, []);

  const trackField = useCallback(
    field => {
      focusedField.current = field;
      revealField();
      return () => {
        focusedField.current = null;
      };
    },
    [revealField],
  );

  const handleLayout = ({ nativeEvent }) => {
    viewport.current.height = nativeEvent.layout.height;
    revealField();
  };

  const handleScroll = ({ nativeEvent }) => {
    viewport.current.top = nativeEvent.contentOffset.y;
  };

  return (
    <TrackFieldContext value={trackField}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleScroll}
        {...props}
      />
    </TrackFieldContext>
  );
};

/** Returns the ref of a field that its FormScrollView reveals while `isFocused`. */
export const useRevealedField = (isFocused, error) => {
  const trackField = useContext(TrackFieldContext);
  const fieldRef = useRef(null);
  useEffect(
    () => (isFocused ? trackField?.(fieldRef.current) : undefined),
    // An error makes the field taller, so it is revealed again.
    [isFocused, error, trackField],
  );
  return fieldRef;
};

export default FormScrollView;
