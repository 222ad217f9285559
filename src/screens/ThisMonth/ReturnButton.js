import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { RADIUS, SPACING } from '../../theme';

const ReturnButton = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <Button
      label={t('thisMonth.returnToCurrent')}
      icon="today-outline"
      variant="secondary"
      isCompact
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    margin: SPACING.small,
    borderRadius: RADIUS.pill,
  },
});

export default ReturnButton;
