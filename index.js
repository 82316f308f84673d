import { AppRegistry } from 'react-native';

import appConfig from './app.json';
import { createApi } from './src/api/index.js';
import { App } from './src/App.js';
import { device } from './src/device/index.js';
import { createAppStore } from './src/store.js';

const { store } = createAppStore({ device, api: createApi(device) });
const Wardlark = () => <App device={device} store={store} />;

AppRegistry.registerComponent(appConfig.name, () => Wardlark);
