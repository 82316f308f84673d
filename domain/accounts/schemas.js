import {
  allowNull,
  BOOLEAN,
  DATE,
  defineEnum,
  defineInteger,
  defineNumber,
  defineObject,
  defineSet,
  defineText,
  EMAIL,
  ID,
  ROLES,
  WEEKDAY,
} from '../index.js';

export const LANGUAGES = ['en', 'es'];
export const PAY_PERIODS = ['weekly', 'biweekly', 'monthly'];
export const MIN_PASSWORD_LENGTH = 10;

const NAME = defineText(100);
const PASSWORD = { type: 'string', minLength: 1, maxLength: 200 };
const NEW_PASSWORD = { ...PASSWORD, minLength: MIN_PASSWORD_LENGTH };
const CODE = defineText(100);
const PHONE = allowNull({ type: 'string', normalize: 'trim', format: 'phone' });
const MEMBERSHIP = { role: defineEnum(ROLES), departmentIds: defineSet(ID, 200) };
const WORK_DETAILS = { weeklyHours: allowNull(defineNumber(0, 112)), phone: PHONE };
const SCHEDULING_LIMITS = {
  firstWeekday: WEEKDAY,
  minRestHours: defineNumber(0, 24),
  maxConsecutiveDays: defineInteger(1, 14),
  defaultWeeklyHours: defineNumber(1, 112),
};

export const loginSchema = defineObject({ email: EMAIL, password: PASSWORD });
export const refreshTokenSchema = defineObject({ refreshToken: defineText(200) });
export const acceptInviteSchema = defineObject(
  { code: CODE, name: NAME, password: NEW_PASSWORD },
  { language: defineEnum(LANGUAGES) }
);
export const forgotPasswordSchema = defineObject({ email: EMAIL });
export const resetPasswordSchema = defineObject({ code: CODE, password: NEW_PASSWORD });
export const changePasswordSchema = defineObject({
  currentPassword: PASSWORD,
  password: NEW_PASSWORD,
});

export const facilitySchema = defineObject(
  {},
  {
    name: NAME,
    timezone: { type: 'string', maxLength: 100, format: 'timezone' },
    locationEnabled: BOOLEAN,
    address: allowNull(defineText(300, 0)),
    lat: allowNull(defineNumber(-90, 90)),
    lng: allowNull(defineNumber(-180, 180)),
    geofenceMeters: defineInteger(50, 2000),
    payPeriod: defineEnum(PAY_PERIODS),
    payPeriodAnchor: DATE,
    ...SCHEDULING_LIMITS,
  }
);
export const facilitySetupSchema = {
  ...facilitySchema,
  properties: { ...facilitySchema.properties, departmentNames: defineSet(NAME, 50) },
  required: ['name', 'timezone', 'departmentNames'],
};
export const schedulingLimitsSchema = defineObject({}, SCHEDULING_LIMITS);

export const departmentSchema = defineObject({ name: NAME });

export const inviteSchema = defineObject({ email: EMAIL, name: NAME, ...MEMBERSHIP }, WORK_DETAILS);
export const userSchema = defineObject(
  {},
  { name: NAME, email: EMAIL, active: BOOLEAN, ...MEMBERSHIP, ...WORK_DETAILS }
);
export const workDetailsSchema = defineObject({}, WORK_DETAILS);
export const profileSchema = defineObject(
  {},
  {
    name: NAME,
    phone: PHONE,
    language: defineEnum(LANGUAGES),
    notifyDoses: BOOLEAN,
    notifyShifts: BOOLEAN,
    notifyMessages: BOOLEAN,
    quietOffShift: BOOLEAN,
  }
);
