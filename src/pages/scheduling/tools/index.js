import { SCREENS } from '../../../routes.js';
import { CalendarFeedPage } from './CalendarFeedPage.js';
import { ExportRotaPage } from './ExportRotaPage.js';
import { FillShiftsPage } from './FillShiftsPage.js';
import { ImportRotaPage } from './ImportRotaPage.js';
import { ImportStaffPage } from './ImportStaffPage.js';

export const rotaToolPages = {
  [SCREENS.FILL_SHIFTS]: FillShiftsPage,
  [SCREENS.IMPORT_STAFF]: ImportStaffPage,
  [SCREENS.IMPORT_ROTA]: ImportRotaPage,
  [SCREENS.EXPORT_ROTA]: ExportRotaPage,
  [SCREENS.CALENDAR_FEED]: CalendarFeedPage,
};
