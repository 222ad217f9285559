import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import MonthBar, { MONTH_BAR_SIZES } from '../../components/MonthBar';
import MonthScale from '../../components/MonthScale';
import { describeFrostWindow } from '../../i18n/describeFrostWindow';
import { SPACING } from '../../theme';
import {
  MONTH_FIELD_BY_WINDOW,
  SOWING_METHODS,
  getSowingMonths,
} from '../../utils/packets';

const { trackHeight, gap } = MONTH_BAR_SIZES.large;

/** The 12-month bar with the packet's `plans` on it, and its frost windows. */
const WindowsCard = ({ packet, plans, onEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoMonths = method => getSowingMonths(packet, method).length === 0;
  const needsFrostDates = packet.frostWindows.some(({ method }) =>
    hasNoMonths(method),
  );

  return (
    <Card>
      <View style={styles.chart}>
        <View aria-hidden style={styles.labels}>
          {Object.keys(MONTH_FIELD_BY_WINDOW).map(windowName => (
            <AppText
              key={windowName}
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(`common.window.${windowName}`)}
            </AppText>
          ))}
        </View>
        <View style={styles.bars}>
          <MonthScale />
          <MonthBar
            packet={packet}
            size="large"
            markers={plans.filter(({ status }) => status !== 'skipped')}
          />
        </View>
      </View>
      {packet.frostWindows.map((frostWindow, index) => (
        <View key={index} style={styles.frostWindow}>
          <Icon name="snow-outline" size={16} color={frostWindow.method} />
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {t('detail.frostWindow', {
              method: t(`common.window.${frostWindow.method}`),
              timing: describeFrostWindow(t, frostWindow),
            })}
          </AppText>
        </View>
      ))}
      {needsFrostDates && (
        <Button
          label={t('detail.setFrostDates')}
          variant="secondary"
          isCompact
          onPress={() => navigation.popTo('Tabs', { screen: 'Settings' })}
        />
      )}
      {!needsFrostDates && SOWING_METHODS.every(hasNoMonths) && (
        <Button
          label={t('detail.addMonths')}
          variant="secondary"
          isCompact
          onPress={onEdit}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  // Each label is centred on its track.
  labels: { marginBottom: -gap / 2 },
  label: { height: trackHeight + gap, paddingTop: 2 },
  bars: { flex: 1, gap },
  frostWindow: { flexDirection: 'row', gap: SPACING.small },
  fill: { flex: 1 },
});

export default WindowsCard;
