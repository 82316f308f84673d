import {
  allowNull,
  BOOLEAN,
  DATE,
  defineEnum,
  defineInteger,
  defineObject,
  defineSet,
  defineText,
  ID,
  INSTANT,
  NOTE,
  TIME,
  VERSION,
  WEEKDAY,
} from '../../schemas.js';
import { ALLERGIES } from '../schemas.js';

export const DOSE_RESULTS = ['given', 'refused', 'held', 'missed'];

export const MAX_INTERVAL_HOURS = 7 * 24;

const DOSE_WARNINGS = ['early', 'prn_interval', 'prn_maximum', 'order_changed', 'order_inactive'];

const REQUIRED_ORDER_FIELDS = {
  drug: defineText(200),
  dose: defineText(100),
  route: defineText(100),
  times: defineSet(TIME, 24),
  startDate: DATE,
  prn: BOOLEAN,
};

const OPTIONAL_ORDER_FIELDS = {
  endDate: allowNull(DATE),
  weekdays: allowNull(defineSet(WEEKDAY, 7, 1)),
  intervalDays: allowNull(defineInteger(2, 366)),
  minIntervalMinutes: allowNull(defineInteger(1, MAX_INTERVAL_HOURS * 60)),
  maxDosesPerDay: allowNull(defineInteger(1, 48)),
  instructions: NOTE,
  delegateIds: defineSet(ID, 200),
  allergyConfirmed: BOOLEAN,
};

export const newOrderSchema = defineObject(
  { residentId: ID, ...REQUIRED_ORDER_FIELDS },
  { id: ID, ...OPTIONAL_ORDER_FIELDS }
);

export const orderChangeSchema = defineObject(
  { version: VERSION },
  {
    ...REQUIRED_ORDER_FIELDS,
    ...OPTIONAL_ORDER_FIELDS,
    startsToday: BOOLEAN,
    status: defineEnum(['active', 'stopped']),
  }
);

// A correction to "due" withdraws a record that was made in error.
const OUTCOME_FIELDS = { result: defineEnum([...DOSE_RESULTS, 'due']), recordedAt: INSTANT };

/** The part of an entry that a person fills in. */
export const entryFieldsSchema = defineObject(OUTCOME_FIELDS, {
  note: NOTE,
  correctsId: allowNull(ID),
});

export const entrySchema = defineObject(
  { id: ID, medOrderId: ID, ...OUTCOME_FIELDS },
  {
    ...entryFieldsSchema.properties,
    date: allowNull(DATE),
    time: allowNull(TIME),
    allergyConfirmed: BOOLEAN,
    confirmedAllergies: ALLERGIES,
    orderVersion: VERSION,
    explainedWarnings: defineSet(defineEnum(DOSE_WARNINGS), DOSE_WARNINGS.length),
  }
);

export const resolutionSchema = defineObject({ note: defineText(1000) });
