import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import { DialogProvider } from './src/context/DialogProvider';
import { FormattersProvider } from './src/context/FormattersProvider';
import { LanguageProvider } from './src/context/LanguageProvider';
import { ModalQueueProvider } from './src/context/ModalQueueProvider';
import { ServicesProvider } from './src/context/ServicesProvider';
import { StoreProvider } from './src/context/StoreProvider';
import { ToastProvider } from './src/context/ToastProvider';
import { TodayProvider } from './src/context/TodayProvider';
import RootNavigator from './src/navigation/RootNavigator';

const App = ({ services }) => (
  <GestureHandlerRootView>
    <StatusBar barStyle="light-content" />
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <StoreProvider>
          <LanguageProvider>
            <ErrorBoundary onError={services.crashReporter.recordError}>
              <FormattersProvider>
                <TodayProvider>
                  <ToastProvider>
                    <ModalQueueProvider>
                      <DialogProvider>
                        <RootNavigator />
                      </DialogProvider>
                    </ModalQueueProvider>
                  </ToastProvider>
                </TodayProvider>
              </FormattersProvider>
            </ErrorBoundary>
          </LanguageProvider>
        </StoreProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
