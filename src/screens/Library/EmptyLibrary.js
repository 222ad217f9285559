import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

const EmptyLibrary = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <Button
        label={t('library.scanPacket')}
        icon="scan"
        onPress={() => navigation.navigate('Scan')}
      />
      <View>
        <Button
          label={t('library.addManually')}
          variant="text"
          onPress={() => navigation.navigate('PacketForm')}
        />
        <Button
          label={t('settings.import')}
          variant="text"
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </EmptyState>
  );
};

export default EmptyLibrary;
