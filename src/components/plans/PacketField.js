import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, createStylesHook } from '../../theme';
import { getPacketTitle, isInStock } from '../../utils/packets';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import FieldError from '../FieldError';
import Icon from '../Icon';
import PacketSummary from './PacketSummary';
import WindowHint from './WindowHint';

/** The packet of a sowing, with its window; `onPress` makes it a picker. */
const PacketField = ({ packet, method, date, error, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = packet
    ? `${t('calendar.form.packet')}, ${getPacketTitle(packet)}`
    : t('calendar.form.choosePacket');
  return (
    <View style={styles.field}>
      <Card
        {...(onPress && { onPress, 'aria-label': label })}
        style={[styles.card, Boolean(error) && styles.invalid]}
      >
        {packet ? (
          <PacketSummary packet={packet}>
            <WindowHint packet={packet} method={method} date={date} />
            {!isInStock(packet) && (
              <Badge label={t('calendar.plan.notInStock')} tone="warning" />
            )}
          </PacketSummary>
        ) : (
          <>
            <View style={styles.placeholder}>
              <Icon name="add" color="primary" />
            </View>
            <AppText variant="rowTitle" style={styles.prompt}>
              {label}
            </AppText>
          </>
        )}
        {onPress && <Icon name="chevron-down" size={20} />}
      </Card>
      <FieldError message={error} />
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: SPACING.tiny },
    card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.gap },
    invalid: { borderColor: colors.error },
    placeholder: {
      width: 34,
      height: 46,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 6,
      backgroundColor: colors.tintStrong,
    },
    prompt: { flex: 1 },
  }),
);

export default PacketField;
