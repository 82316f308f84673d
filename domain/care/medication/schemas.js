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

export const DOSE_RESULTS = ['given', 'refused', 'held', 'missed'];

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
  minIntervalMinutes: allowNull(defineInteger(1, 7 * 24 * 60)),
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

export const entrySchema = defineObject(
  // A correction to "due" withdraws a record that was made in error.
  { id: ID, medOrderId: ID, result: defineEnum([...DOSE_RESULTS, 'due']), recordedAt: INSTANT },
  {
    date: allowNull(DATE),
    time: allowNull(TIME),
    note: NOTE,
    allergyConfirmed: BOOLEAN,
    correctsId: allowNull(ID),
    orderVersion: VERSION,
    explainedWarnings: defineSet(defineEnum(DOSE_WARNINGS), DOSE_WARNINGS.length),
  }
);

export const resolutionSchema = defineObject({ note: defineText(1000) });
