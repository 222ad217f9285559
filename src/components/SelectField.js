import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A field that opens a picker. With `onClear`, a set value can be removed. */
const SelectField = ({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const placeholderColor = frameProps.isHighlighted ? 'warning' : 'textMuted';
  const text = valueText ?? placeholder ?? t('common.notSet');
  const isClearable = Boolean(valueText && onClear);
  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={onPress}
        style={styles.button}
      >
        <AppText
          color={valueText ? 'text' : placeholderColor}
          style={styles.value}
        >
          {text}
        </AppText>
        {!isClearable && (
          <Icon
            name={icon}
            size={18}
            color="textSecondary"
            style={styles.icon}
          />
        )}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: SPACING.tiny,
  },
  value: { flex: 1, fontSize: 16 },
  icon: { paddingLeft: SPACING.tiny, paddingRight: SPACING.gap },
});

export default SelectField;
