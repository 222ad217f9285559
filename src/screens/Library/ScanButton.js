import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { useToastClearance } from '../../context/ToastProvider';
import { RADIUS, SPACING, createStylesHook } from '../../theme';

const BUTTON_HEIGHT = 58;

/** The bottom padding that lets a list scroll clear of the button. */
export const SCAN_BUTTON_CLEARANCE = BUTTON_HEIGHT + SPACING.screen;

const ScanButton = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  useToastClearance(BUTTON_HEIGHT + SPACING.small);
  return (
    <Button
      label={t('library.scan')}
      icon="scan"
      onPress={() => navigation.navigate('Scan')}
      style={styles.button}
    />
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SPACING.screen,
      bottom: SPACING.card,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: 22,
      borderRadius: RADIUS.pill,
      boxShadow: `0 6px 16px ${colors.shadowStrong}`,
    },
  }),
);

export default ScanButton;
