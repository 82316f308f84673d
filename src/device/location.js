import Geolocation from '@react-native-community/geolocation';

import { permissions } from './permissions.js';

const MAX_FIX_AGE_MS = 30_000;
const TIMEOUT_MARGIN_MS = 500;
const GPS_OPTIONS = { enableHighAccuracy: true, timeout: 5000, maximumAge: MAX_FIX_AGE_MS };
const NETWORK_OPTIONS = { enableHighAccuracy: false, timeout: 3000, maximumAge: MAX_FIX_AGE_MS };

// The library's own prompt would run inside its timeout on iOS, so getPosition prompts first.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

const requestFix = options => {
  let timer;
  return new Promise(resolve => {
    timer = setTimeout(() => resolve(null), options.timeout + TIMEOUT_MARGIN_MS);
    Geolocation.getCurrentPosition(resolve, () => resolve(null), options);
  }).finally(() => clearTimeout(timer));
};

const findPosition = async options => {
  const fix = await requestFix(options);
  // iOS delivers its first fix whatever its age.
  if (!fix || Date.now() - fix.timestamp > MAX_FIX_AGE_MS) return null;
  const { latitude, longitude, accuracy } = fix.coords;
  return { lat: latitude, lng: longitude, accuracyMeters: accuracy };
};

export const location = {
  getPosition: async () => {
    if ((await permissions.request('location')) !== 'granted') return null;
    // On Android, high accuracy is GPS alone: it fails indoors and with approximate permission.
    return (await findPosition(GPS_OPTIONS)) ?? findPosition(NETWORK_OPTIONS);
  },
};
