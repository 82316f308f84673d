import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { COLORS } from './globalStyles/index.js';
import { DeviceContext } from './hooks/index.js';
import { i18n } from './localization/index.js';
import { AppNavigation } from './navigation/index.js';
import { DialogProvider } from './widgets/index.js';

/** The whole app. An entry point hands in the device and the store built on it. */
export const App = ({ device, store, initialMetrics = initialWindowMetrics }) => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="dark-content" />
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <DeviceContext value={device}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <DialogProvider>
              <AppNavigation />
            </DialogProvider>
          </I18nextProvider>
        </Provider>
      </DeviceContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.ground },
});
