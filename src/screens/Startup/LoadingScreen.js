import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import PacketFan from '../../components/PacketFan';
import { createStylesHook, useColors } from '../../theme';

/** Continues the native launch screen while the stored library is read. */
const LoadingScreen = () => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <PacketFan />
      <ActivityIndicator
        aria-label={t('account.loading')}
        color={colors.onHeader}
      />
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: {
      flex: 1,
      justifyContent: 'center',
      gap: 32,
      backgroundColor: colors.headerEnd,
    },
  }),
);

export default LoadingScreen;
