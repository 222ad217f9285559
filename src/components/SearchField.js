import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  CHROME_MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  createStylesHook,
  useColors,
} from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({ label, value, onChangeText }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingLeft: 14,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      height: 46,
      padding: 0,
      fontSize: 16,
      color: colors.text,
    },
  }),
);

export default SearchField;
