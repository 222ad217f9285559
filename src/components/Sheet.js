import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, createStylesHook } from '../theme';
import AppModal from './AppModal';
import AppText from './AppText';
import IconButton from './IconButton';
import Prompt, { getDiscardPromptProps } from './Prompt';
import SheetScrollView from './SheetScrollView';

const ANIMATION_DURATION_MS = 220;
const SWIPE_THRESHOLD = 80;

/**
 * A bottom sheet that closes by swipe, backdrop, close button or Android's back
 * button, and asks first while `isDirty`. With `onBack`, the back button leads
 * to the sheet's previous page. Open a system picker from `onHidden`.
 */
const Sheet = ({
  isVisible,
  title,
  isDirty = false,
  footer,
  onBack,
  onClose,
  onHidden,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  const requestClose = () => (isDirty ? setIsAskingToDiscard(true) : onClose());

  // A dirty sheet does not follow the swipe, which then ends as a cancellation.
  const handleSwipeCancel = ({ dy }) => dy > SWIPE_THRESHOLD && requestClose();

  const handleDiscardAnswer = isConfirmed =>
    isConfirmed ? onClose() : setIsAskingToDiscard(false);

  const handleHidden = () => {
    setIsAskingToDiscard(false);
    onHidden?.();
  };

  return (
    <AppModal
      isVisible={isVisible}
      aria-label={title}
      durationMs={ANIMATION_DURATION_MS}
      propagateSwipe
      swipeDirection={isDirty ? [] : ['down']}
      swipeThreshold={SWIPE_THRESHOLD}
      onSwipeComplete={onClose}
      onSwipeCancel={handleSwipeCancel}
      onBackdropPress={requestClose}
      onBackButtonPress={onBack ?? requestClose}
      onHidden={handleHidden}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.gap }]}
      >
        <View
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, SPACING.gap) },
          ]}
        >
          <View style={styles.handle} />
          {isAskingToDiscard && (
            <SheetScrollView>
              <Prompt
                {...getDiscardPromptProps(t)}
                onAnswer={handleDiscardAnswer}
              />
            </SheetScrollView>
          )}
          <View style={isAskingToDiscard ? styles.hidden : styles.body}>
            <View style={[styles.titleRow, onBack && styles.titleRowWithBack]}>
              {onBack && (
                <IconButton
                  icon="arrow-back"
                  variant="plain"
                  label={t('common.back')}
                  onPress={onBack}
                />
              )}
              <AppText
                role="heading"
                variant="section"
                maxFontSizeMultiplier={1.5}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton
                icon="close"
                variant="plain"
                label={t('common.close')}
                onPress={requestClose}
              />
            </View>
            {children}
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    modal: { margin: 0 },
    container: {
      flex: 1,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 40,
      height: 5,
      alignSelf: 'center',
      marginVertical: SPACING.small,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    body: { flexShrink: 1 },
    hidden: { display: 'none' },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.screen,
      paddingRight: SPACING.small,
      paddingBottom: SPACING.tiny,
    },
    titleRowWithBack: { paddingLeft: SPACING.small },
    title: { flex: 1 },
    footer: {
      gap: SPACING.small,
      paddingHorizontal: SPACING.screen,
      paddingTop: SPACING.tiny,
    },
  }),
);

export default Sheet;
