import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import { useRevealedField } from '../../components/FormScrollView';
import {
  CHROME_MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  createStylesHook,
} from '../../theme';

export const CODE_LENGTH = 6;

/** Six boxes under one real input, so that paste and autofill work. */
const CodeInput = ({ label, code, error, onChange, onSubmit }) => {
  const styles = useStyles();
  const fieldRef = useRevealedField(true, error);
  return (
    <View ref={fieldRef} style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index <= code.length && styles.reachedBox,
                index === code.length && styles.currentBox,
                Boolean(error) && styles.invalidBox,
              ]}
            >
              <AppText
                variant="section"
                maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              >
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={text =>
            onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          onSubmitEditing={onSubmit}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: SPACING.small },
    boxes: { flexDirection: 'row', gap: SPACING.small },
    box: {
      flex: 1,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    reachedBox: { borderColor: colors.accent },
    currentBox: { borderWidth: 2 },
    invalidBox: { borderColor: colors.error },
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.02,
      color: colors.transparent,
    },
  }),
);

export default CodeInput;
