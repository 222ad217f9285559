import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../theme';
import AppText from './AppText';

const LoadingState = ({ message }) => {
  const colors = useColors();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.card,
    padding: SPACING.screen,
  },
  message: { textAlign: 'center' },
});

export default LoadingState;
