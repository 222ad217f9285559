import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';

const PlanSeasonButton = buttonProps => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="sparkles"
      label={t('calendar.season.title')}
      onPress={() => navigation.navigate('PlanSeason')}
      {...buttonProps}
    />
  );
};

export default PlanSeasonButton;
