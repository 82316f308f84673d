import { authRoutes } from './authRoutes.js';
import { sendAccountCode } from './codes.js';
import { facilityRoutes } from './facilityRoutes.js';
import { linkRoutes } from './linkRoutes.js';
import { authenticate } from './sessions.js';
import { userRoutes } from './userRoutes.js';

export { recordAudit } from './audit.js';
export { sendAccountCode } from './codes.js';
export { createDepartment } from './departments.js';
export { createFacility } from './facilities.js';
export { inviteUsers } from './invites.js';
export { hashSecret } from './secrets.js';
export { getUser, updateUser } from './users.js';

const deleteExpiredSecrets = async ({ db, now }) => {
  for (const table of ['sessions', 'accountCodes', 'attemptCounters']) {
    await db(table).where('expiresAt', '<=', now).delete();
  }
};

export const createAccountsArea = () => ({
  authenticate,
  routes: [...authRoutes, ...linkRoutes, ...facilityRoutes, ...userRoutes],
  tasks: { sendAccountCode, deleteExpiredSecrets },
  schedules: [{ task: 'deleteExpiredSecrets', match: '17 * * * *' }],
  constraintErrors: {
    users_email: {
      status: 409,
      code: 'email_taken',
      message: 'email already belongs to an account',
      details: { field: 'email' },
    },
    departments_name: {
      status: 409,
      code: 'department_exists',
      message: 'A department with this name exists',
    },
    facilities_position: {
      status: 422,
      code: 'position_required',
      message: 'lat and lng are required when locationEnabled is true',
      details: { field: 'lat' },
    },
  },
});
