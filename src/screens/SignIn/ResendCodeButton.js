import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useServices } from '../../context/ServicesProvider';

const RESEND_DELAY_MS = 30_000;

/** Counts down from its mount, then offers to send the code again. */
const ResendCodeButton = ({ isLoading, onPress }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [secondCount, setSecondCount] = useState(RESEND_DELAY_MS / 1000);

  // Timers pause while the grower is in the mail app, so read the clock.
  useEffect(() => {
    const deadline = clock.now() + RESEND_DELAY_MS;
    const interval = setInterval(
      () =>
        setSecondCount(
          Math.max(0, Math.round((deadline - clock.now()) / 1000)),
        ),
      1000,
    );
    return () => clearInterval(interval);
  }, [clock]);

  if (secondCount > 0) {
    return (
      <AppText variant="label" color="textSecondary">
        {t('account.resendCountdown', {
          time: `0:${String(secondCount).padStart(2, '0')}`,
        })}
      </AppText>
    );
  }
  return (
    <Button
      label={t('account.resend')}
      variant="text"
      isCompact
      isLoading={isLoading}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: 0 },
});

export default ResendCodeButton;
