import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';
import PacketField from '../../components/plans/PacketField';
import SowingFields from '../../components/plans/SowingFields';
import { usePlanDateFormat } from '../../components/plans/usePlanDateFormat';
import { useToday } from '../../context/TodayProvider';
import { suggestSowing } from '../../planning/suggestions';
import { selectSettings } from '../../store';

/** Changes the method and date of one suggestion, which also selects it. */
const AdjustSheet = ({ packet, date, method, onChange, onHidden }) => {
  const { t } = useTranslation();
  const today = useToday();
  const settings = useSelector(selectSettings);
  const { formatPlanDate } = usePlanDateFormat();
  const [isVisible, setIsVisible] = useState(true);
  const [hasChosenDate, setHasChosenDate] = useState(false);

  const closeSheet = () => setIsVisible(false);
  const changeEntry = changes =>
    onChange([packet.id], { ...changes, isSelected: true });

  const changeMethod = value =>
    changeEntry(
      hasChosenDate
        ? { method: value }
        : suggestSowing(packet, { settings, today, method: value }),
    );

  const changeDate = value => {
    setHasChosenDate(true);
    changeEntry({ date: value });
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('calendar.form.title', {
        date: formatPlanDate(date, 'weekday'),
      })}
      footer={<Button label={t('calendar.season.done')} onPress={closeSheet} />}
      onClose={closeSheet}
      onHidden={onHidden}
    >
      <SheetScrollView>
        <PacketField packet={packet} method={method} date={date} />
        <SowingFields
          method={method}
          date={date}
          onMethodChange={changeMethod}
          onDateChange={changeDate}
        />
      </SheetScrollView>
    </Sheet>
  );
};

export default AdjustSheet;
