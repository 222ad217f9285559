import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { zLongText } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { SPACING, createStylesHook, useColors } from '../../theme';

const MAX_LENGTH = zLongText.unwrap().maxLength;
const LENGTH_WARNING_THRESHOLD = MAX_LENGTH * 0.9;

/** The notes, editable in place. `draft` is the result of `useNotesDraft`. */
const NotesCard = ({ notes, draft, isEditing, onEditingChange }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [text, setText] = useState(notes ?? '');
  const placeholder = t('detail.notes.placeholder');

  // An edit from elsewhere never replaces text that is still unsaved.
  useEffect(() => {
    setText(draft.getUnsavedText() ?? notes ?? '');
  }, [draft, notes]);

  const handleChangeText = typedText => {
    // The server cannot store a NUL character.
    const newText = typedText.replaceAll('\0', '');
    setText(newText);
    draft.setText(newText);
  };

  const handleBlur = () => {
    draft.save();
    onEditingChange(false);
  };

  return (
    <Card style={[styles.card, isEditing && styles.editingCard]}>
      <View style={[styles.frame, isEditing && styles.editingFrame]}>
        <Text aria-hidden style={[styles.text, styles.sizer]}>
          {`${text || placeholder} `}
        </Text>
        <TextInput
          multiline
          aria-label={t('common.field.notes')}
          placeholder={placeholder}
          placeholderTextColor={colors.textMuted}
          maxLength={MAX_LENGTH}
          value={text}
          onChangeText={handleChangeText}
          onFocus={() => onEditingChange(true)}
          onBlur={handleBlur}
          style={[StyleSheet.absoluteFill, styles.text]}
        />
      </View>
      {isEditing && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {text.length < LENGTH_WARNING_THRESHOLD
            ? t('detail.notes.autosave')
            : t('detail.notes.length', {
                length: text.length,
                maxLength: MAX_LENGTH,
              })}
        </AppText>
      )}
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { gap: 0, padding: 0 },
    editingCard: { borderColor: colors.accent },
    frame: { minHeight: 104, overflow: 'hidden' },
    // Long notes scroll inside the space above the keyboard.
    editingFrame: { maxHeight: 140 },
    text: {
      padding: SPACING.card,
      paddingTop: SPACING.card,
      fontSize: 16,
      color: colors.text,
      textAlignVertical: 'top',
    },
    // An invisible copy gives the input the height of its text or placeholder.
    sizer: { opacity: 0 },
    hint: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
  }),
);

export default NotesCard;
