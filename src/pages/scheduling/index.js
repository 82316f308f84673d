import { SCREENS } from '../../routes.js';
import { NoticesPage } from './home/NoticesPage.js';
import { RequestPage } from './requests/RequestPage.js';
import { SwapPage } from './requests/SwapPage.js';
import { TimeOffPage } from './requests/TimeOffPage.js';
import { LimitsPage } from './settings/LimitsPage.js';
import { MinimumsPage } from './settings/MinimumsPage.js';
import { RotaSettingsPage } from './settings/RotaSettingsPage.js';
import { ShiftTypesPage } from './settings/ShiftTypesPage.js';
import { StaffHoursPage } from './settings/StaffHoursPage.js';
import { CoverPage } from './shift/CoverPage.js';
import { RepeatShiftPage } from './shift/RepeatShiftPage.js';
import { ShiftFormPage } from './shift/ShiftFormPage.js';
import { ShiftPage } from './shift/ShiftPage.js';
import { CopyWeekPage } from './week/CopyWeekPage.js';

export { SchedulingNotices } from './home/SchedulingNotices.js';
export { TodayShiftCard } from './home/TodayShiftCard.js';
export { SchedulePage } from './SchedulePage.js';

export const schedulingPages = {
  [SCREENS.SHIFT]: ShiftPage,
  [SCREENS.SHIFT_FORM]: ShiftFormPage,
  [SCREENS.SHIFT_COVER]: CoverPage,
  [SCREENS.SHIFT_REQUEST]: RequestPage,
  [SCREENS.SWAP_FORM]: SwapPage,
  [SCREENS.TIME_OFF_FORM]: TimeOffPage,
  [SCREENS.REPEAT_SHIFT]: RepeatShiftPage,
  [SCREENS.COPY_WEEK]: CopyWeekPage,
  [SCREENS.ROTA_NOTICES]: NoticesPage,
  [SCREENS.ROTA_SETTINGS]: RotaSettingsPage,
  [SCREENS.SHIFT_TYPES]: ShiftTypesPage,
  [SCREENS.STAFFING_MINIMUMS]: MinimumsPage,
  [SCREENS.SCHEDULING_LIMITS]: LimitsPage,
  [SCREENS.STAFF_HOURS]: StaffHoursPage,
};
