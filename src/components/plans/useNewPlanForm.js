import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { useToday } from '../../context/TodayProvider';
import { getSuccessionDates } from '../../planning/succession';
import { suggestMethod, suggestSowing } from '../../planning/suggestions';
import { selectPacketById, selectSettings } from '../../store';
import { usePlanForm } from './usePlanForm';

/**
 * Returns the form of a new plan from the options of `openNewPlan`. Until the
 * grower chooses them, the date and method follow the packet's windows.
 */
export const useNewPlanForm = defaults => {
  const store = useStore();
  const today = useToday();
  const settings = useSelector(selectSettings);
  const [chosenDate, setChosenDate] = useState(defaults.date);
  const [chosenMethod, setChosenMethod] = useState();

  const suggestValues = (packet, method) => {
    if (packet && !chosenDate) {
      const { month } = defaults;
      return suggestSowing(packet, { settings, today, method, month });
    }
    const date = chosenDate ?? today;
    const suggested = packet
      ? suggestMethod(packet, settings, date)
      : 'outdoor';
    return { date, method: method ?? suggested };
  };

  const [defaultValues] = useState(() => ({
    ...suggestValues(
      selectPacketById(store.getState(), defaults.packetId),
      defaults.method,
    ),
    packetId: defaults.packetId ?? null,
    intervalWeeks: null,
    quantity: '',
    note: '',
  }));
  const form = usePlanForm(defaultValues);
  const [packetId, date, method, intervalWeeks] = useWatch({
    control: form.control,
    name: ['packetId', 'date', 'method', 'intervalWeeks'],
  });
  const packet = useSelector(state => selectPacketById(state, packetId));
  const sowing = { date, method, intervalWeeks };

  const changeValues = values => {
    setChosenDate(values.date ?? chosenDate);
    setChosenMethod(values.method ?? chosenMethod);
    form.changeValues(
      values.method ? suggestValues(packet, values.method) : values,
    );
  };

  return {
    ...form,
    packet,
    intervalWeeks,
    dates: packet
      ? getSuccessionDates(packet, sowing, { settings, today })
      : [date],
    changeValues,
    selectPacket: selected =>
      form.changeValues({
        packetId: selected.id,
        ...suggestValues(selected, chosenMethod),
      }),
  };
};
