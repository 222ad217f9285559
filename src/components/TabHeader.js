import { StyleSheet, View } from 'react-native';
import { CHROME_MAX_FONT_SCALE, SPACING } from '../theme';
import AppText from './AppText';
import HeaderBackground from './HeaderBackground';

/** The header of a tab; `actions` are icon buttons and `children` sit below. */
const TabHeader = ({ title, subtitle, actions, children }) => (
  <HeaderBackground>
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="onHeaderSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      {actions}
    </View>
    {children}
  </HeaderBackground>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  titles: { flex: 1, gap: 2 },
});

export default TabHeader;
