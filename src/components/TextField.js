import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { CONTROL_HEIGHT, SPACING, createStylesHook, useColors } from '../theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';

/** A labelled input. Other props, `ref` included, go to the TextInput. */
const TextField = ({
  label,
  error,
  hint,
  suffix,
  isHighlighted = false,
  onBlur,
  style,
  ...inputProps
}) => {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      isHighlighted={isHighlighted}
      style={style}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={isHighlighted ? colors.warning : colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <AppText variant="caption" color="textSecondary" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
    </FieldFrame>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT - 2,
      paddingHorizontal: 14,
      paddingVertical: SPACING.small,
      fontSize: 16,
      color: colors.text,
    },
    multiline: {
      minHeight: 96,
      paddingVertical: SPACING.gap,
      textAlignVertical: 'top',
    },
    suffix: { paddingRight: 14 },
  }),
);

export default TextField;
