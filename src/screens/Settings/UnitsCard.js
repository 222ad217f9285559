import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SegmentedControl from '../../components/SegmentedControl';
import { selectSettings, updateSettings } from '../../store';

const UnitsCard = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  return (
    <Card>
      <AppText variant="rowTitle">{t('settings.units')}</AppText>
      <SegmentedControl
        label={t('settings.units')}
        options={[
          { value: 'metric', label: t('settings.metric') },
          { value: 'imperial', label: t('settings.imperial') },
        ]}
        value={settings.units}
        onChange={units => dispatch(updateSettings({ units }))}
      />
    </Card>
  );
};

export default UnitsCard;
