import { appointmentRoutes } from './appointmentRoutes.js';
import { cancelFutureAppointments } from './appointments.js';
import { carePlanRoutes } from './carePlanRoutes.js';
import { closeResidentPlans } from './carePlans.js';
import { residentRoutes } from './residentRoutes.js';

const handleResidentChange = async (context, { before, after }) => {
  if (before?.status === 'active' && after.status === 'discharged') {
    await closeResidentPlans(context, after.id);
    await cancelFutureAppointments(context, after.id);
  }
};

export const createCareArea = () => ({
  routes: [...residentRoutes, ...carePlanRoutes, ...appointmentRoutes],
  hooks: { onResidentChange: handleResidentChange },
  constraintErrors: {
    residents_allergies: {
      status: 422,
      code: 'allergies_contradictory',
      message: 'allergies must be empty when noKnownAllergies is true',
    },
    intervention_logs_note: {
      status: 422,
      code: 'intervention_note_required',
      message: 'note is required when outcome is done_note',
      details: { field: 'note' },
    },
    appointments_follow_up: {
      status: 409,
      code: 'follow_up_exists',
      message: 'The appointment already has a follow-up that is not cancelled',
    },
  },
});
