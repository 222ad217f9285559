import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import { describeFrostWindow } from '../../i18n/describeFrostWindow';
import { SPACING } from '../../theme';
import { MONTH_FIELD_BY_WINDOW } from '../../utils/packets';
import MonthSelector from './MonthSelector';
import { usePacketFormContext } from './PacketFormContext';

/** The months of one window. Editing them drops its frost windows. */
const WindowField = ({ windowName }) => {
  const { t } = useTranslation();
  const { control, setValue, scan } = usePacketFormContext();
  const name = MONTH_FIELD_BY_WINDOW[windowName];
  const label = t(`common.field.${name}`);
  const { field } = useController({ control, name });
  const allFrostWindows = useWatch({ control, name: 'frostWindows' });
  const frostWindows = allFrostWindows.filter(
    ({ method }) => method === windowName,
  );
  const isMissing =
    scan?.fields[name].length === 0 &&
    field.value.length === 0 &&
    frostWindows.length === 0;

  const changeMonths = months => {
    field.onChange(months);
    if (frostWindows.length > 0) {
      setValue(
        'frostWindows',
        allFrostWindows.filter(({ method }) => method !== windowName),
      );
    }
  };

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {isMissing && <Badge tone="warning" label={t('form.notFound')} />}
      </View>
      <MonthSelector
        label={label}
        windowName={windowName}
        months={field.value}
        onChange={changeMonths}
      />
      {frostWindows.map((frostWindow, index) => (
        <AppText key={index} variant="caption" color="textSecondary">
          {describeFrostWindow(t, frostWindow)}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.small },
  labelRow: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  label: { flex: 1 },
});

export default WindowField;
