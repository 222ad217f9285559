import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import TabHeader from '../../components/TabHeader';
import { useServices } from '../../context/ServicesProvider';
import { selectEmail } from '../../store';
import DeleteAccountRow from './DeleteAccountRow';
import FrostDatesRow from './FrostDatesRow';
import LanguageRow from './LanguageRow';
import NotificationsRow from './NotificationsRow';
import PrivacyRow from './PrivacyRow';
import ReminderTimeRow from './ReminderTimeRow';
import SignOutRow from './SignOutRow';
import SyncRow from './SyncRow';
import UnitsCard from './UnitsCard';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { device } = useServices();
  const email = useSelector(selectEmail);
  return (
    <Screen>
      <TabHeader title={t('common.tab.Settings')} subtitle={email} />
      <ScreenScrollView>
        <UnitsCard />
        <RowGroup>
          <ReminderTimeRow />
          <NotificationsRow />
          <FrostDatesRow />
          <LanguageRow />
        </RowGroup>
        <RowGroup>
          <SyncRow />
          <MenuRow
            icon="download-outline"
            label={t('settings.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <MenuRow
            icon="share-outline"
            label={t('settings.export')}
            onPress={() => navigation.navigate('Export')}
          />
        </RowGroup>
        <RowGroup>
          <PrivacyRow />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          {t('settings.version', { version: device.getAppVersion() })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});

export default SettingsScreen;
