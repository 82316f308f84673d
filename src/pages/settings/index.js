import { SCREENS } from '../../routes.js';
import { ChangePasswordPage } from './ChangePasswordPage.js';
import { PreferencesPage } from './PreferencesPage.js';
import { ProfilePage } from './ProfilePage.js';

export const settingsPages = {
  [SCREENS.SETTINGS]: PreferencesPage,
  [SCREENS.PROFILE]: ProfilePage,
  [SCREENS.CHANGE_PASSWORD]: ChangePasswordPage,
};
