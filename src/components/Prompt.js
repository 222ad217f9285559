import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import AppText from './AppText';
import Button from './Button';

/** A question with a confirming and a cancelling button. */
const Prompt = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}) => {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <AppText role="heading" variant="section" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
    </View>
  );
};

/** Returns the Prompt props that ask before edits are thrown away. */
export const getDiscardPromptProps = t => ({
  title: t('common.discardTitle'),
  message: t('common.discardMessage'),
  confirmLabel: t('common.discard'),
  cancelLabel: t('common.keepEditing'),
  isDestructive: true,
});

const styles = StyleSheet.create({
  prompt: { gap: SPACING.small },
  message: { paddingBottom: SPACING.gap },
});

export default Prompt;
