import { SCREENS } from '../../routes.js';
import { ClockPage } from './ClockPage.js';
import { FlaggedEntriesPage } from './FlaggedEntriesPage.js';
import { PayPeriodPage } from './PayPeriodPage.js';
import { TimeEntryFormPage } from './TimeEntryFormPage.js';
import { TimesheetPage } from './TimesheetPage.js';
import { TimesheetsPage } from './TimesheetsPage.js';

export { AttendanceNotices } from './AttendanceNotices.js';
export { ClockButton } from './ClockButton.js';

export const attendancePages = {
  [SCREENS.CLOCK]: ClockPage,
  [SCREENS.FLAGGED_ENTRIES]: FlaggedEntriesPage,
  [SCREENS.TIME_ENTRY_FORM]: TimeEntryFormPage,
  [SCREENS.TIMESHEETS]: TimesheetsPage,
  [SCREENS.TIMESHEET]: TimesheetPage,
  [SCREENS.PAY_PERIOD]: PayPeriodPage,
};
