import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING, createStylesHook } from '../theme';
import AppText from './AppText';
import FieldError from './FieldError';
import { useRevealedField } from './FormScrollView';

/** The label, outline and message that surround the control of a form field. */
const FieldFrame = ({
  label,
  error,
  hint,
  isFocused,
  isHighlighted,
  style,
  children,
}) => {
  const styles = useStyles();
  const fieldRef = useRevealedField(isFocused, error);
  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          styles.outline,
          isHighlighted && styles.highlighted,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: SPACING.tiny },
    outline: {
      minHeight: CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    highlighted: {
      borderStyle: 'dashed',
      borderColor: colors.warningBorder,
      backgroundColor: colors.warningBackground,
    },
    focused: { borderStyle: 'solid', borderColor: colors.accent },
    invalid: { borderStyle: 'solid', borderColor: colors.error },
  }),
);

export default FieldFrame;
