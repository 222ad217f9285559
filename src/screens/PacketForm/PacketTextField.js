import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import FormTextField from '../../components/FormTextField';
import { getLengthUnit, getTemperatureUnit } from '../../utils/units';
import { KIND_BY_TYPED_FIELD } from './formValues';
import { usePacketFormContext } from './PacketFormContext';

// The decimal keypad has no slash for fractions of an inch.
const FRACTION_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'default',
});

const getInputProps = (kind, units) =>
  ({
    text: {},
    date: { autoCorrect: false },
    number: { keyboardType: 'number-pad' },
    length: {
      suffix: getLengthUnit(units),
      keyboardType: units === 'imperial' ? FRACTION_KEYBOARD : 'decimal-pad',
    },
    temperature: {
      suffix: getTemperatureUnit(units),
      keyboardType: 'decimal-pad',
    },
  })[kind];

/** A typed packet field, highlighted while the scan has left it empty. */
const PacketTextField = ({ name, placeholder, ...textFieldProps }) => {
  const { t } = useTranslation();
  const { control, units, scan } = usePacketFormContext();
  const text = useWatch({ control, name });
  const isMissing = scan?.fields[name] === null && text === '';
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`common.field.${name}`)}
      isHighlighted={isMissing}
      placeholder={isMissing ? t('form.notFound') : placeholder}
      {...getInputProps(KIND_BY_TYPED_FIELD[name], units)}
      {...textFieldProps}
    />
  );
};

export default PacketTextField;
