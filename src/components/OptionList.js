import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import RowGroup from './RowGroup';
import Touchable from './Touchable';

/** A single choice among `options`, a list of `{value, label}`. */
const OptionList = ({ label, options, value, onChange }) => (
  <RowGroup role="radiogroup" aria-label={label}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <AppText variant="bodyMedium" style={styles.label}>
            {option.label}
          </AppText>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accent' : 'border'}
          />
        </Touchable>
      );
    })}
  </RowGroup>
);

const styles = StyleSheet.create({
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.small,
  },
  label: { flex: 1, fontSize: 16 },
});

export default OptionList;
