import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../../components/SegmentedControl';
import { PACKET_TYPES } from '../../utils/packets';
import { getEffectiveType } from './formValues';
import { usePacketFormContext } from './PacketFormContext';

const TypeField = () => {
  const { t } = useTranslation();
  const { control } = usePacketFormContext();
  const { field } = useController({ control, name: 'type' });
  const type = useWatch({
    control,
    name: ['type', 'name'],
    compute: values => getEffectiveType(...values),
  });
  return (
    <SegmentedControl
      label={t('common.field.type')}
      options={PACKET_TYPES.map(value => ({
        value,
        label: t(`common.type.${value}`),
      }))}
      value={type}
      onChange={field.onChange}
    />
  );
};

export default TypeField;
