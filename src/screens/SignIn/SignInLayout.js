import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import FormScrollView from '../../components/FormScrollView';
import HeaderBackground from '../../components/HeaderBackground';
import PacketFan from '../../components/PacketFan';
import Screen from '../../components/Screen';
import { CHROME_MAX_FONT_SCALE, SPACING } from '../../theme';

// Below this height, on a small phone or above the keyboard, the artwork would
// push the form out of view.
const MIN_HEIGHT_FOR_ARTWORK = 660;

const SignInLayout = ({ title, message, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [hasArtwork, setHasArtwork] = useState(true);

  const handleLayout = ({ nativeEvent }) =>
    setHasArtwork(
      nativeEvent.layout.height >= MIN_HEIGHT_FOR_ARTWORK * fontScale,
    );

  return (
    <Screen>
      <View onLayout={handleLayout} style={styles.container}>
        <HeaderBackground>
          {hasArtwork && (
            <View style={styles.artwork}>
              <PacketFan />
            </View>
          )}
          <View style={[styles.brand, hasArtwork && styles.brandBelowArtwork]}>
            <AppText
              variant="title"
              color="onHeader"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              {t('common.appName')}
            </AppText>
            <AppText
              color="onHeaderSecondary"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              style={styles.tagline}
            >
              {t('account.tagline')}
            </AppText>
          </View>
        </HeaderBackground>
        <FormScrollView>
          <View style={[styles.form, { marginBottom: insets.bottom }]}>
            <View style={styles.introduction}>
              <AppText role="heading" variant="section">
                {title}
              </AppText>
              <AppText color="textSecondary">{message}</AppText>
            </View>
            {children}
          </View>
        </FormScrollView>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  artwork: { paddingTop: 32, paddingBottom: SPACING.gap },
  brand: { alignItems: 'center', gap: 2 },
  brandBelowArtwork: { paddingBottom: SPACING.card },
  tagline: { textAlign: 'center' },
  form: { gap: SPACING.card, padding: SPACING.screen, paddingTop: 24 },
  introduction: { gap: 6 },
});

export default SignInLayout;
