import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { CHROME_MAX_FONT_SCALE, SPACING } from '../../theme';

/** The grid's `customHeader`: the weekday initials, starting at `firstDay`. */
const WeekdayRow = ({ firstDay }) => {
  const { i18n } = useTranslation();
  const names = moment.localeData(i18n.language).weekdaysMin();
  return (
    <View aria-hidden style={styles.row}>
      {[...names.slice(firstDay), ...names.slice(0, firstDay)].map(name => (
        <AppText
          key={name}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={styles.initial}
        >
          {name[0].toUpperCase()}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: SPACING.tiny },
  initial: { flex: 1, textAlign: 'center' },
});

export default WeekdayRow;
