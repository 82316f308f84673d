import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DeviceContext } from '../../../src/hooks/index.js';
import { i18n } from '../../../src/localization/index.js';
import { DialogProvider } from '../../../src/widgets/index.js';

export const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

/** Renders one widget with the providers that App gives it. */
export const renderWidget = (element, { store, device }) =>
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <DeviceContext value={device}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <DialogProvider>{element}</DialogProvider>
          </I18nextProvider>
        </Provider>
      </DeviceContext>
    </SafeAreaProvider>
  );
