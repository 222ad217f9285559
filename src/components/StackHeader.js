import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHROME_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../theme';
import AppText from './AppText';
import HeaderBackground from './HeaderBackground';
import IconButton from './IconButton';

/** The header of a pushed screen; Back pops it unless `onBack` is given. */
const StackHeader = ({ title, actions, onBack, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBackground>
      <View style={styles.row}>
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        {title && (
          <AppText
            role="heading"
            variant="section"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </HeaderBackground>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  title: { flex: 1, textAlign: 'center' },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.small,
  },
});

export default StackHeader;
