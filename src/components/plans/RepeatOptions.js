import { useTranslation } from 'react-i18next';
import { REPEAT_INTERVALS_WEEKS } from '../../planning/succession';
import AppText from '../AppText';
import OptionList from '../OptionList';
import SheetScrollView from '../SheetScrollView';

export const getRepeatLabel = (intervalWeeks, t) =>
  intervalWeeks
    ? t('calendar.repeat.interval', { count: intervalWeeks })
    : t('calendar.repeat.never');

const RepeatOptions = ({ intervalWeeks, onChange }) => {
  const { t } = useTranslation();
  return (
    <SheetScrollView>
      <AppText color="textSecondary">
        {t('calendar.repeat.explanation')}
      </AppText>
      <OptionList
        label={t('calendar.repeat.label')}
        options={[null, ...REPEAT_INTERVALS_WEEKS].map(value => ({
          value,
          label: getRepeatLabel(value, t),
        }))}
        value={intervalWeeks}
        onChange={onChange}
      />
    </SheetScrollView>
  );
};

export default RepeatOptions;
