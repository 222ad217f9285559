import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import { useFormatters } from '../../context/FormattersProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { toCalendarDate } from '../../utils/dates';

const TEXT_FIELDS = ['brand', 'quantityNote', 'storageLocation', 'packedYear'];

/** The packet's remaining fields; empty ones are left out. */
const AboutCard = ({ packet }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const rows = [
    ...TEXT_FIELDS.map(name => [t(`common.field.${name}`), packet[name]]),
    [t('detail.addedOn'), formatDate(toCalendarDate(packet.createdAt))],
  ].filter(([, value]) => value);

  return (
    <RowGroup>
      {rows.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <AppText color="textSecondary">{label}</AppText>
          <AppText variant="bodyMedium" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  value: { flexShrink: 1 },
});

export default AboutCard;
