import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import ErrorBoundary from './common/components/ErrorBoundary.js';
import ToastHost from './common/components/ToastHost.js';
import { ServicesContext } from './common/ServicesContext.js';
import { colors } from './common/theme.js';
import { createServices, disposeServices } from './createServices.js';
import RootNavigator from './navigation/RootNavigator.js';

/**
 * Returns the root component `App`, and `dispose`, which stops its services.
 * @param {object} dependencies See createDeviceDependencies.
 */
export function createApp(dependencies) {
  const services = createServices(dependencies);

  function App() {
    const isLanguageRestored = useStore(services.languageStore, (state) => state.isHydrated);
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <QueryClientProvider client={services.queryClient}>
                <I18nextProvider i18n={services.i18n}>
                  <StatusBar style="light" />
                  <ErrorBoundary>{isLanguageRestored && <RootNavigator />}</ErrorBoundary>
                  <ToastHost />
                </I18nextProvider>
              </QueryClientProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, dispose: () => disposeServices(services) };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
