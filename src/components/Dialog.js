import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, createStylesHook } from '../theme';
import AppModal from './AppModal';
import Prompt from './Prompt';

const ANIMATION_DURATION_MS = 150;

const Dialog = ({ isVisible, promptProps, onAnswer, onHidden }) => {
  const styles = useStyles();
  return (
    <AppModal
      isVisible={isVisible}
      aria-label={promptProps.title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      durationMs={ANIMATION_DURATION_MS}
      onBackdropPress={() => onAnswer(false)}
      onBackButtonPress={() => onAnswer(false)}
      onHidden={onHidden}
    >
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Prompt {...promptProps} onAnswer={onAnswer} />
      </ScrollView>
    </AppModal>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    dialog: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 340,
      maxHeight: '85%',
      alignSelf: 'center',
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    content: { padding: 24 },
  }),
);

export default Dialog;
