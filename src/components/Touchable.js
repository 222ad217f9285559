import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

let lastPress = null;

// The second half of a double tap can land on a control that the first half put
// there: the next step's button, or the next row of a list. A press without a
// position does not come from a finger.
const isStrayDoubleTap = press =>
  press.x > 0 &&
  lastPress !== null &&
  press.controlKey !== lastPress.controlKey &&
  Math.abs(press.time - lastPress.time) < DOUBLE_TAP_INTERVAL_MS &&
  Math.hypot(press.x - lastPress.x, press.y - lastPress.y) < DOUBLE_TAP_RADIUS;

/** The base of every control: a Pressable with a role and a pressed state. */
const Touchable = ({ role = 'button', onPress, style, ...pressableProps }) => {
  const id = useId();

  const handlePress = event => {
    const press = {
      controlKey: `${id} ${pressableProps['aria-label']}`,
      time: Date.now(),
      x: event?.nativeEvent.pageX,
      y: event?.nativeEvent.pageY,
    };
    if (!isStrayDoubleTap(press)) {
      lastPress = press;
      onPress(event);
    }
  };

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

export default Touchable;
