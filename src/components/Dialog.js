import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { RADIUS, createStylesHook, useColors } from '../theme';
import Prompt from './Prompt';

const ANIMATION_DURATION_MS = 150;

const Dialog = ({ isVisible, promptProps, onAnswer, onHidden }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Modal
      isVisible={isVisible}
      aria-label={promptProps.title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.5}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={() => onAnswer(false)}
      onBackButtonPress={() => onAnswer(false)}
      onModalHide={onHidden}
    >
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Prompt {...promptProps} onAnswer={onAnswer} />
      </ScrollView>
    </Modal>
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
