import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { PlanSheetProvider } from '../context/PlanSheetProvider';
import { useStoreNotices } from '../hooks/useStoreNotices';
import ReminderScheduler from '../reminders/ReminderScheduler';
import LoadFailedScreen from '../screens/Startup/LoadFailedScreen';
import LoadingScreen from '../screens/Startup/LoadingScreen';
import { selectSessionStatus } from '../store';
import { useColors } from '../theme';
import AuthStack from './AuthStack';
import SignedInStack from './SignedInStack';

const CONTENT_BY_SESSION_STATUS = {
  loading: LoadingScreen,
  loadFailed: LoadFailedScreen,
  signedOut: AuthStack,
  signedIn: SignedInStack,
};

const RootNavigator = () => {
  const { background } = useColors();
  const Content = CONTENT_BY_SESSION_STATUS[useSelector(selectSessionStatus)];
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useStoreNotices();

  return (
    <NavigationContainer theme={theme}>
      <PlanSheetProvider>
        <Content />
        <ReminderScheduler />
      </PlanSheetProvider>
    </NavigationContainer>
  );
};

export default RootNavigator;
