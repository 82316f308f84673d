import iconFontUrl from '@react-native-vector-icons/lucide/fonts/Lucide.ttf';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import headingFontUrl from '../../assets/fonts/RobotoSlab-SemiBold.ttf';
import { createApi } from '../../src/api/index.js';
import { App } from '../../src/App.js';
import { HEADING_FONT } from '../../src/globalStyles/index.js';
import { serverChosen } from '../../src/reducers/index.js';
import { selectServerUrl } from '../../src/selectors/index.js';
import { createAppStore } from '../../src/store.js';
import { device } from './device/index.js';

const loadFont = async (family, url) =>
  document.fonts.add(await new FontFace(family, `url(${url})`).load());

// Hides inactive screens, as the phone does by default.
enableScreens();

const { store, started } = createAppStore({ device, api: createApi(device) });
await Promise.all([
  started,
  loadFont('Lucide', iconFontUrl),
  loadFont(HEADING_FONT, headingFontUrl),
]);

// Add ?new-phone to the address to enter the server's address as on a new phone.
const isNewPhone = new URLSearchParams(window.location.search).has('new-phone');
if (!isNewPhone && !selectServerUrl(store.getState())) {
  store.dispatch(serverChosen(`${window.location.origin}/api`));
}

createRoot(document.getElementById('root')).render(<App device={device} store={store} />);
