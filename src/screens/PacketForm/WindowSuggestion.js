import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import { useFormatters } from '../../context/FormattersProvider';
import { findCrop } from '../../crops';
import { isSouthernHemisphere } from '../../planning/frostWindows';
import { selectSettings } from '../../store';
import { shiftMonth } from '../../utils/months';
import { usePacketFormContext } from './PacketFormContext';

const HALF_YEAR = 6;

const findTypicalWindow = ([name, ...sowingTimes]) =>
  sowingTimes.every(list => list.length === 0)
    ? (findCrop(name)?.typicalWindow ?? null)
    : null;

/** Offers the crop's typical months while the packet has no sowing time. */
const WindowSuggestion = () => {
  const { t } = useTranslation();
  const { formatMonthRanges } = useFormatters();
  const { control, setValue } = usePacketFormContext();
  const settings = useSelector(selectSettings);
  const typicalWindow = useWatch({
    control,
    name: ['name', 'sowIndoorMonths', 'sowOutdoorMonths', 'frostWindows'],
    compute: findTypicalWindow,
  });

  if (!typicalWindow) {
    return null;
  }

  const monthOffset = isSouthernHemisphere(settings) ? HALF_YEAR : 0;
  const suggestions = Object.entries(typicalWindow)
    .filter(([, months]) => months.length > 0)
    .map(([name, months]) => ({
      name,
      months: months.map(month => shiftMonth(month, monthOffset)),
    }));

  const describeSuggestion = ({ name, months }) =>
    `${t(`common.field.${name}`)} ${formatMonthRanges(months)}`;

  const acceptSuggestions = () =>
    suggestions.forEach(({ name, months }) => setValue(name, months));

  return (
    <Banner
      tone="info"
      icon="bulb-outline"
      title={t('form.suggestion.title')}
      message={suggestions.map(describeSuggestion).join('\n')}
      actions={[
        { label: t('form.suggestion.accept'), onPress: acceptSuggestions },
      ]}
    />
  );
};

export default WindowSuggestion;
