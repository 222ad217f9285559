import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { createStylesHook } from '../theme';

// Android draws edge to edge and does not resize for the keyboard, so both
// platforms need padding.
const Screen = ({ children }) => {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  }),
);

export default Screen;
