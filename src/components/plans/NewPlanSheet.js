import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesProvider';
import Button from '../Button';
import SelectField from '../SelectField';
import Sheet from '../Sheet';
import PacketPicker from './PacketPicker';
import PlanForm from './PlanForm';
import RepeatOptions, { getRepeatLabel } from './RepeatOptions';
import { useNewPlanForm } from './useNewPlanForm';
import { usePlanActions } from './usePlanActions';
import { usePlanDateFormat } from './usePlanDateFormat';

const NewPlanSheet = ({ defaults, isVisible, onClose, onHidden }) => {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { addPlans } = usePlanActions();
  const { formatPlanDate } = usePlanDateFormat();
  const [pageName, setPageName] = useState('form');
  const form = useNewPlanForm(defaults);
  const { packet, dates, intervalWeeks } = form;

  const showPage = name => {
    Keyboard.dismiss();
    setPageName(name);
  };
  const showForm = () => showPage('form');

  const savePlans = ({ packetId, method, quantity, note }) => {
    if (!packet) {
      // Another device deleted the packet while the sheet was open.
      form.changeValues({ packetId: null });
      return;
    }
    const seriesId = dates.length > 1 ? createId() : null;
    const fields = { packetId, method, quantity, note, seriesId };
    addPlans(dates.map(date => ({ ...fields, date })));
    onClose();
  };

  const repeatSummary =
    dates.length > 1
      ? t('calendar.repeat.summary', {
          sowings: t('calendar.sowingCount', { count: dates.length }),
          date: formatPlanDate(dates[dates.length - 1]),
        })
      : t('calendar.repeat.none');

  const pages = {
    form: {
      title: t('calendar.form.title', {
        date: formatPlanDate(dates[0], 'weekday'),
      }),
      footer: (
        <Button
          label={t('calendar.form.save')}
          disabled={!isVisible}
          onPress={form.handleSubmit(savePlans)}
        />
      ),
      children: (
        <PlanForm
          control={form.control}
          repeatField={
            <SelectField
              label={t('calendar.repeat.label')}
              valueText={getRepeatLabel(intervalWeeks, t)}
              onPress={() => showPage('repeat')}
            />
          }
          repeatSummary={packet && intervalWeeks && repeatSummary}
          onChange={form.changeValues}
          onPacketPress={() => showPage('packet')}
        />
      ),
    },
    packet: {
      title: t('calendar.form.choosePacket'),
      onBack: showForm,
      children: (
        <PacketPicker
          date={dates[0]}
          onSelect={selected => {
            form.selectPacket(selected);
            showForm();
          }}
        />
      ),
    },
    repeat: {
      title: t('calendar.repeat.label'),
      onBack: showForm,
      children: (
        <RepeatOptions
          intervalWeeks={intervalWeeks}
          onChange={value => {
            form.changeValues({ intervalWeeks: value });
            showForm();
          }}
        />
      ),
    },
  };

  return (
    <Sheet
      isVisible={isVisible}
      isDirty={form.hasTypedText}
      onClose={onClose}
      onHidden={onHidden}
      {...pages[pageName]}
    />
  );
};

export default NewPlanSheet;
