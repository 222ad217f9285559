import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { useFormatters } from '../../context/FormattersProvider';
import { SPACING } from '../../theme';
import { useGerminationResult } from './useGerminationResult';

// In points of unscaled text.
const MIN_THREE_COLUMN_WIDTH = 350;

const formatOptional = (value, format) =>
  value === null ? null : format(value);

/** The growing facts as tiles, in the grower's units; nothing when none is known. */
const FactsCard = ({ packet }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { formatBestBefore, formatLength, formatTemperatureRange } =
    useFormatters();
  const germinationResult = useGerminationResult(packet);
  const isNarrow = width / fontScale < MIN_THREE_COLUMN_WIDTH;

  const getLengthFact = (icon, name) => ({
    icon,
    label: t(`common.field.${name}`),
    value: formatOptional(packet[name], formatLength),
  });

  const facts = [
    getLengthFact('arrow-down', 'depthMm'),
    getLengthFact('swap-horizontal', 'plantSpacingMm'),
    getLengthFact('reorder-three', 'rowSpacingMm'),
    {
      icon: 'thermometer-outline',
      label: t('detail.germination'),
      value: formatTemperatureRange(packet.germTempMinC, packet.germTempMaxC),
    },
    {
      icon: 'time-outline',
      label: t('detail.toSprout'),
      value: formatOptional(packet.daysToGerminate, count =>
        t('detail.dayCount', { count }),
      ),
    },
    {
      icon: 'hourglass-outline',
      label: t('common.field.bestBefore'),
      value: formatOptional(packet.bestBefore, formatBestBefore),
    },
    germinationResult && {
      icon: 'flask-outline',
      label: t('detail.viability.test'),
      value: germinationResult,
      isFullWidth: true,
    },
  ].filter(Boolean);

  if (facts.every(({ value }) => value === null)) {
    return null;
  }

  return (
    <Card style={styles.card}>
      {facts.map(({ icon, label, value, isFullWidth }) => (
        <View
          key={icon}
          accessible
          role="group"
          aria-label={`${label}, ${value ?? t('common.notSet')}`}
          style={[
            styles.tile,
            isNarrow && styles.wideTile,
            isFullWidth && styles.fullWidthTile,
          ]}
        >
          <Icon name={icon} size={20} color="accent" style={styles.icon} />
          <AppText variant="rowTitle" color={value ? 'text' : 'textMuted'}>
            {value ?? '–'}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    rowGap: SPACING.card,
    paddingRight: SPACING.small,
  },
  tile: { width: '33.33%', paddingRight: SPACING.small },
  wideTile: { width: '50%' },
  fullWidthTile: { width: '100%' },
  icon: { alignSelf: 'flex-start', marginBottom: 2 },
});

export default FactsCard;
