import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import SegmentedControl from '../../components/SegmentedControl';
import Touchable from '../../components/Touchable';
import { useFormatters } from '../../context/FormattersProvider';
import { listUnits } from '../../spreadsheet';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/text';
import { getFieldLabel, getGroupLabel, listSamples } from './columnLabels';

const UNIT_LABELS = { C: '°C', F: '°F' };

const ColumnRow = ({ group, keepsUnmappedColumns, onPress, onUnitChange }) => {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { field, unit, headerUnit, samples } = group[0];
  const label = getGroupLabel(t, formatMonth, group);
  const sampleText = joinDetails(listSamples(group));
  const unmappedLabel = keepsUnmappedColumns
    ? t('spreadsheet.addedToNotes')
    : t('spreadsheet.leftOut');
  const fieldLabel = field ? getFieldLabel(t, field) : unmappedLabel;
  const units = listUnits(field);
  const needsUnit =
    units.length > 0 &&
    !units.includes(headerUnit) &&
    samples.some(sample => /^[^a-z"″”']+$/i.test(sample));

  return (
    <View>
      <Touchable
        aria-label={`${label}: ${fieldLabel}. ${sampleText}`}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {label}
            </AppText>
            <Badge
              icon={field ? 'arrow-forward' : undefined}
              label={fieldLabel}
              tone={field ? 'vegetable' : 'neutral'}
            />
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {sampleText}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {needsUnit && (
        <SegmentedControl
          label={t('spreadsheet.unitLabel', { column: label })}
          options={units.map(value => ({
            value,
            label: UNIT_LABELS[value] ?? value,
          }))}
          value={unit}
          onChange={onUnitChange}
          style={styles.units}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.gap,
  },
  texts: { flex: 1, gap: SPACING.tiny },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  title: { flexShrink: 1 },
  units: { marginBottom: SPACING.gap },
});

export default ColumnRow;
