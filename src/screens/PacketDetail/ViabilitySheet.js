import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FieldRow from '../../components/FieldRow';
import FormTextField from '../../components/FormTextField';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';
import { useFormatters } from '../../context/FormattersProvider';
import { useToday } from '../../context/TodayProvider';
import { usePacketActions } from '../../hooks/usePacketActions';
import {
  getGerminationRatePercent,
  getViabilityWarning,
  gradeGerminationRate,
} from '../../utils/viability';
import { useGerminationResult } from './useGerminationResult';

const DEFAULT_VALUES = { testedCount: '10', sproutedCount: '' };
const MAX_COUNT_LENGTH = 4;

const createSchema = t => {
  const testedError = t('detail.viability.error.testedCount');
  const sproutedError = t('detail.viability.error.sproutedCount');
  const createCountSchema = (pattern, error) =>
    z.string().trim().regex(pattern, error).transform(Number);
  return z
    .object({
      testedCount: createCountSchema(/^0*[1-9]\d*$/, testedError),
      sproutedCount: createCountSchema(/^\d+$/, sproutedError),
    })
    .refine(({ sproutedCount, testedCount }) => sproutedCount <= testedCount, {
      path: ['sproutedCount'],
      error: sproutedError,
    });
};

/** Explains the "Check viability" badge and records a germination test. */
const ViabilitySheet = ({ packet, isVisible, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { formatBestBefore } = useFormatters();
  const { recordGerminationTest } = usePacketActions();
  const lastResult = useGerminationResult(packet);
  const schema = createSchema(t);
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(schema),
  });
  const counts = schema.safeParse(useWatch({ control })).data;
  const percent = counts && getGerminationRatePercent(counts);
  const warning = getViabilityWarning(packet, today);

  const describeWarning = ({ reason, seedLifeYears }) =>
    reason === 'bestBefore'
      ? t('detail.viability.reason.bestBefore', {
          date: formatBestBefore(packet.bestBefore),
        })
      : t('detail.viability.reason.seedLife', {
          packedYear: packet.packedYear,
          count: seedLifeYears,
        });

  const saveTest = handleSubmit(validCounts => {
    // A second tap can land while the sheet slides away.
    if (isVisible) {
      const ratePercent = getGerminationRatePercent(validCounts);
      recordGerminationTest(packet, ratePercent, today);
      onClose();
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={warning ? t('library.checkViability') : t('detail.viability.test')}
      isDirty={formState.isDirty}
      footer={<Button label={t('detail.viability.save')} onPress={saveTest} />}
      onClose={onClose}
      onHidden={() => reset()}
    >
      <SheetScrollView>
        {warning && (
          <Banner icon="hourglass-outline" message={describeWarning(warning)} />
        )}
        <AppText color="textSecondary">
          {t('detail.viability.instructions')}
        </AppText>
        {lastResult && (
          <AppText variant="bodyMedium">
            {t('detail.viability.lastTest', { result: lastResult })}
          </AppText>
        )}
        <FieldRow>
          {Object.keys(DEFAULT_VALUES).map(name => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`detail.viability.field.${name}`)}
              inputMode="numeric"
              maxLength={MAX_COUNT_LENGTH}
              selectTextOnFocus
            />
          ))}
        </FieldRow>
        {counts && (
          <Banner
            tone="info"
            icon="leaf-outline"
            title={t('detail.viability.rate', { percent })}
            message={t(
              `detail.viability.advice.${gradeGerminationRate(percent)}`,
            )}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
};

export default ViabilitySheet;
