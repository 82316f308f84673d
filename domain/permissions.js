import { ApiError } from './errors.js';

export const ROLES = ['admin', 'manager', 'nurse', 'care_staff'];

const ADMINS = ['admin'];
const MANAGERS = ['admin', 'manager'];
const NURSES = ['nurse'];
const CAREGIVERS = ['nurse', 'care_staff'];

/** The roles that hold each permission. Every route and socket event names one entry. */
export const PERMISSIONS = {
  'facility.read': ROLES,
  'facility.manage': ADMINS,
  'staff.manage': ADMINS,
  'profile.edit': ROLES,
  'audit.read': ADMINS,

  'shifts.read': ROLES,
  'shifts.manage': MANAGERS,
  'requests.create': ROLES,
  'requests.decide': MANAGERS,

  'clock.punch': ROLES,
  'timesheets.review': MANAGERS,

  'care.read': ROLES,
  'residents.manage': [...MANAGERS, ...NURSES],
  'appointments.manage': [...MANAGERS, ...NURSES],
  'carePlans.manage': NURSES,
  'interventions.log': CAREGIVERS,
  'orders.manage': NURSES,
  // Care staff also need to be named on the order.
  'doses.record': CAREGIVERS,
  'doses.review': NURSES,

  'supplies.log': ROLES,
  'supplies.manage': MANAGERS,

  'chat.use': ROLES,
  'rooms.manage': ADMINS,
};

export const hasPermission = (user, permission) => PERMISSIONS[permission].includes(user?.role);

export const assertPermission = (user, permission) => {
  if (!hasPermission(user, permission)) {
    throw new ApiError(403, 'forbidden', `Role ${user.role} lacks permission ${permission}`);
  }
};
