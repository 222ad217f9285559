import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import MonthBar from '../../components/MonthBar';
import PacketThumbnail from '../../components/PacketThumbnail';
import TypeBadge from '../../components/TypeBadge';
import { useFormatters } from '../../context/FormattersProvider';
import { SPACING } from '../../theme';
import { LENGTH_FIELDS, isInStock } from '../../utils/packets';
import { joinDetails } from '../../utils/text';

const PreviewRow = ({ entry: { packet, isDuplicate }, isSkipped }) => {
  const { t } = useTranslation();
  const { formatDate, formatLength } = useFormatters();
  const describeField = (field, format) =>
    packet[field] !== null &&
    `${t(`common.field.${field}`)} ${format(packet[field])}`;
  // Dates and lengths are where a wrong mapping shows.
  const details = joinDetails([
    packet.brand,
    describeField('bestBefore', formatDate),
    ...LENGTH_FIELDS.map(field => describeField(field, formatLength)),
  ]);

  return (
    <Card style={styles.card}>
      <View style={isSkipped && styles.skipped}>
        <PacketThumbnail packet={packet} width={48} />
      </View>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {packet.name}
            </AppText>
            {packet.variety !== null && (
              <AppText variant="variety" color="accentText" numberOfLines={2}>
                {packet.variety}
              </AppText>
            )}
          </View>
          <View style={styles.badges}>
            {isDuplicate ? (
              <Badge tone="warning" label={t('spreadsheet.duplicate')} />
            ) : (
              <TypeBadge type={packet.type} />
            )}
            {!isInStock(packet) && <Badge label={t('common.status.usedUp')} />}
          </View>
        </View>
        <MonthBar packet={packet} />
        {details !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {details}
          </AppText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginBottom: SPACING.gap,
    padding: SPACING.gap,
  },
  skipped: { opacity: 0.4 },
  body: { flex: 1, gap: SPACING.small },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
  titles: { flexShrink: 1 },
  badges: { alignItems: 'flex-start', gap: SPACING.tiny },
});

export default memo(PreviewRow);
