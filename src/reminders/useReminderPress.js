import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { usePlanSheet } from '../context/PlanSheetProvider';
import { useServices } from '../context/ServicesProvider';
import { selectPlanById, selectSessionStatus } from '../store';

/** Opens a pressed reminder's plan or, without one, the Calendar at its date. */
export const useReminderPress = () => {
  const store = useStore();
  const navigation = useNavigation();
  const { crashReporter, reminders } = useServices();
  const { openPlan } = usePlanSheet();
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  // On a cold start, the press waits here for the store and the navigator.
  const [press, setPress] = useState(null);

  useEffect(
    () => reminders.subscribeToPress(setPress, crashReporter.recordError),
    [crashReporter, reminders],
  );

  useEffect(() => {
    if (!press || !isSignedIn) {
      return;
    }
    setPress(null);
    if (selectPlanById(store.getState(), press.id)) {
      openPlan(press.id);
    } else {
      navigation.navigate(
        'Tabs',
        { screen: 'Calendar', params: { date: press.date } },
        { pop: true },
      );
    }
  }, [isSignedIn, navigation, openPlan, press, store]);
};
