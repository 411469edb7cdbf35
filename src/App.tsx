import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { LocalizationProvider } from './contexts/LocalizationProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { StorageRecoveryProvider } from './contexts/StorageRecoveryContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import type { AppStore } from './store/createAppStore';

interface AppProps {
  store: AppStore;
  services: AppServices;
}

export function App({ store, services }: AppProps) {
  return (
    <StoreProvider store={store}>
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LocalizationProvider>
                <ThemeProvider>
                  <ToastProvider>
                    <StorageRecoveryProvider>
                      <RootNavigator />
                    </StorageRecoveryProvider>
                  </ToastProvider>
                </ThemeProvider>
              </LocalizationProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </StoreProvider>
  );
}
