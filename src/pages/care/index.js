import { SCREENS } from '../../routes.js';
import { AppointmentFormPage } from './appointments/AppointmentFormPage.js';
import { AppointmentsPage } from './appointments/AppointmentsPage.js';
import { CarePlanFormPage } from './plans/CarePlanFormPage.js';
import { CarePlansPage } from './plans/CarePlansPage.js';
import { ResidentFormPage } from './ResidentFormPage.js';
import { ResidentPage } from './ResidentPage.js';

export { UpcomingAppointments } from './appointments/UpcomingAppointments.js';
export { CarePlansTile } from './plans/CarePlansTile.js';
export { ResidentsPage } from './ResidentsPage.js';
export { useRecordEditor } from './useRecordEditor.js';

export const carePages = {
  [SCREENS.RESIDENT]: ResidentPage,
  [SCREENS.RESIDENT_FORM]: ResidentFormPage,
  [SCREENS.CARE_PLANS]: CarePlansPage,
  [SCREENS.CARE_PLAN_FORM]: CarePlanFormPage,
  [SCREENS.APPOINTMENTS]: AppointmentsPage,
  [SCREENS.APPOINTMENT_FORM]: AppointmentFormPage,
};
