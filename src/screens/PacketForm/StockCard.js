import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import DateTimeField from '../../components/DateTimeField';
import FieldRow from '../../components/FieldRow';
import SwitchRow from '../../components/SwitchRow';
import { useToday } from '../../context/TodayProvider';
import { usePacketFormContext } from './PacketFormContext';
import PacketTextField from './PacketTextField';

const StockCard = () => {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = usePacketFormContext();
  return (
    <Card>
      <FieldRow>
        <PacketTextField
          name="bestBefore"
          placeholder={t('form.dateExample')}
        />
        <PacketTextField name="packedYear" />
      </FieldRow>
      <FieldRow>
        <PacketTextField name="brand" autoCapitalize="words" />
        <PacketTextField name="quantityNote" />
      </FieldRow>
      <FieldRow>
        <PacketTextField
          name="storageLocation"
          placeholder={t('form.storageExample')}
        />
        <PacketTextField name="germinationRatePercent" suffix="%" />
      </FieldRow>
      <Controller
        control={control}
        name="germinationTestDate"
        render={({ field }) => (
          <DateTimeField
            label={t('common.field.germinationTestDate')}
            value={field.value}
            maximumDate={today}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <SwitchRow
            label={t('common.status.inStock')}
            value={field.value === 'inStock'}
            onValueChange={isInStock =>
              field.onChange(isInStock ? 'inStock' : 'usedUp')
            }
          />
        )}
      />
    </Card>
  );
};

export default StockCard;
