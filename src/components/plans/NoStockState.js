import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ScreenScrollView from '../ScreenScrollView';

const NoStockState = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        title={t('calendar.noStockTitle')}
        message={t('calendar.noStockMessage')}
      >
        <Button
          icon="camera"
          label={t('calendar.scanPacket')}
          onPress={() => navigation.navigate('Scan')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
};

export default NoStockState;
