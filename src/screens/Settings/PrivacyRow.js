import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import MenuRow from '../../components/MenuRow';
import { useServices } from '../../context/ServicesProvider';

const PrivacyRow = () => {
  const { t, i18n } = useTranslation();
  const { apiBaseUrl, crashReporter } = useServices();

  const openPrivacyPage = () =>
    Linking.openURL(`${apiBaseUrl}/privacy?language=${i18n.language}`).catch(
      crashReporter.recordError,
    );

  return (
    <MenuRow
      icon="shield-checkmark-outline"
      label={t('settings.privacy')}
      onPress={openPrivacyPage}
    />
  );
};

export default PrivacyRow;
