import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineEnum,
  defineObject,
  defineSet,
  defineText,
  ID,
  INSTANT,
  NOTE,
  VERSION,
} from '../index.js';

export const RESIDENT_STATUSES = ['active', 'discharged'];
export const CARE_PLAN_STATUSES = ['active', 'closed'];
export const FREQUENCIES = ['daily', 'shift', 'weekly', 'prn'];
export const OUTCOMES = ['done', 'done_note', 'not_done'];

export const ALLERGIES = defineSet(defineText(200), 50);

const RESIDENT = { name: defineText(100), room: defineText(30), dob: DATE };
const RESIDENT_OPTIONS = {
  allergies: ALLERGIES,
  noKnownAllergies: BOOLEAN,
  departmentId: allowNull(ID),
};
export const newResidentSchema = defineObject(RESIDENT, { id: ID, ...RESIDENT_OPTIONS });
export const residentChangeSchema = defineObject(
  { version: VERSION },
  { ...RESIDENT, ...RESIDENT_OPTIONS, status: defineEnum(RESIDENT_STATUSES) }
);
export const awaySchema = defineObject({ until: INSTANT });

const INTERVENTION = { text: defineText(500), frequency: defineEnum(FREQUENCIES) };
export const newInterventionSchema = defineObject({ carePlanId: ID, ...INTERVENTION }, { id: ID });
export const interventionChangeSchema = defineObject({}, INTERVENTION);

const OUTCOME = defineEnum(OUTCOMES);
export const outcomeSchema = defineObject({ outcome: OUTCOME }, { note: NOTE });
export const interventionLogSchema = defineObject(
  { id: ID, interventionId: ID, at: INSTANT, outcome: OUTCOME },
  { note: NOTE, interventionText: INTERVENTION.text }
);

const CARE_PLAN = { diagnosisTitle: defineText(300), reviewDate: DATE };
const CARE_PLAN_OPTIONS = {
  diagnosisCode: allowNull(defineText(10)),
  goals: defineArray(defineText(500), 30),
  interventions: defineArray(defineObject(INTERVENTION, { id: ID }), 50),
};
export const newCarePlanSchema = defineObject(
  { residentId: ID, ...CARE_PLAN },
  { id: ID, ...CARE_PLAN_OPTIONS }
);
export const carePlanChangeSchema = defineObject(
  { version: VERSION },
  { ...CARE_PLAN, ...CARE_PLAN_OPTIONS, status: defineEnum(CARE_PLAN_STATUSES) }
);

const APPOINTMENT = { type: defineText(100), start: INSTANT, place: defineText(200) };
const FOLLOW_UP_DATE = allowNull(DATE);
export const newAppointmentSchema = defineObject(
  { residentId: ID, ...APPOINTMENT },
  { id: ID, followUpOf: allowNull(ID), followUpDate: FOLLOW_UP_DATE }
);
export const appointmentChangeSchema = defineObject(
  {},
  {
    ...APPOINTMENT,
    version: VERSION,
    status: defineEnum(['scheduled', 'done', 'cancelled']),
    followUpDate: FOLLOW_UP_DATE,
  }
);
