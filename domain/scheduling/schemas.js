import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineEnum,
  defineInteger,
  defineListQuery,
  defineObject,
  defineSet,
  defineText,
  ID,
  INSTANT,
  NOTE,
  ROLES,
  TIME,
  VERSION,
  WEEKDAY,
} from '../index.js';

export const MAX_MINIMUM_COUNT = 99;

const ROLE = defineEnum(ROLES);
const SHIFT_STATUS = defineEnum(['open', 'assigned', 'cancelled']);
const SHIFT_FIELDS = { departmentId: ID, start: INSTANT, end: INSTANT, role: ROLE };
const SHIFT_OPTIONS = { assigneeId: allowNull(ID), draft: BOOLEAN };
const DATE_RANGE = { from: DATE, to: DATE };

export const shiftSchema = defineObject(SHIFT_FIELDS, { id: ID, ...SHIFT_OPTIONS });
export const shiftChangeSchema = defineObject(
  { version: VERSION },
  { ...SHIFT_FIELDS, ...SHIFT_OPTIONS, status: SHIFT_STATUS }
);
export const shiftFormSchema = defineObject(
  { departmentId: ID, role: ROLE, date: DATE, startTime: TIME, endTime: TIME },
  SHIFT_OPTIONS
);
export const shiftQuerySchema = defineListQuery({
  ...DATE_RANGE,
  departmentId: ID,
  withMembers: BOOLEAN,
  assigneeId: ID,
  status: SHIFT_STATUS,
});
export const candidateQuerySchema = defineObject(SHIFT_FIELDS, { shiftId: ID, onlyUserId: ID });
export const offerSchema = defineObject({ version: VERSION });

export const rotaRangeSchema = defineObject(DATE_RANGE, { departmentId: ID });
export const copyWeekSchema = defineObject(
  { sourceWeekStart: DATE, targetWeekStart: DATE },
  { departmentId: ID, preview: BOOLEAN }
);
export const repeatSchema = defineObject(
  { weekdays: defineSet(WEEKDAY, 7, 1), weekCount: defineInteger(1, 52) },
  { intervalWeeks: defineInteger(1, 4), preview: BOOLEAN }
);

export const shiftTypeSchema = defineObject({
  name: defineText(30),
  code: defineText(4),
  startTime: TIME,
  endTime: TIME,
});
export const minimumSchema = defineObject({
  departmentId: ID,
  role: ROLE,
  shiftTypeId: ID,
  counts: defineArray(defineInteger(0, MAX_MINIMUM_COUNT), 7, 7),
});

export const requestSchema = defineObject(
  { type: defineEnum(['swap', 'drop', 'pickup', 'time_off']) },
  {
    id: ID,
    shiftId: allowNull(ID),
    targetUserId: allowNull(ID),
    targetShiftId: allowNull(ID),
    from: allowNull(DATE),
    to: allowNull(DATE),
    sick: BOOLEAN,
    note: NOTE,
  }
);
export const timeOffFormSchema = defineObject(DATE_RANGE, { note: NOTE });
export const noteSchema = defineObject({}, { note: NOTE });
export const requestQuerySchema = defineListQuery({
  status: defineEnum(['pending', 'approved', 'denied', 'withdrawn']),
  shiftId: ID,
  decidedFrom: INSTANT,
  timeOffFrom: DATE,
});
export const dismissalSchema = defineObject({ ids: defineSet(ID, 1000, 1) });
