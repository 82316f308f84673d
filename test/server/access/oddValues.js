import fc from 'fast-check';
import get from 'lodash/get.js';

import { replaceField } from './routeTable.js';

/** Set TEST_SEED to try other values. A failure's message has the whole request. */
export const SEED = Number(process.env.TEST_SEED ?? 1);

export const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  '\'"\\%_?:a $1 {,} & | !\r\n<b>',
  'İß\u202e👩🏽‍⚕️',
];

const WRONG_TYPE_VALUES = [true, -1, 0.5, 1e308, 'x', [], [[]], {}, { toString: 1 }];

const encodeCursor = values => Buffer.from(JSON.stringify(values)).toString('base64url');

const ODD_CURSORS = ['x', '\0', 1e308, null, { toString: 1 }].map(value =>
  encodeCursor([value, value, value])
);

const VALUES_BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000'],
  'uuid-list': ['FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', ','],
  date: ['1900-01-01', '2199-12-31', '2028-02-29', '2027-10-31', '2027-02-30'],
  'date-time': [
    '1900-01-01T00:00:00Z',
    '2199-12-31T23:59:59.999999999Z',
    '2027-10-31T01:30+23:59',
    '2027-10-04T24:00:00Z',
  ],
  'wall-time': ['00:00', '23:59', '24:00'],
  timezone: ['Pacific/Kiritimati', 'Africa/Monrovia', 'constructor'],
  email: [`${'a'.repeat(242)}@example.org`, "o'brien+{x}@example.org"],
  phone: ['(((', '+'],
};

// Random characters do not compress, so the text also tests PostgreSQL's index row limit.
const createLongText = length =>
  String.fromCodePoint(
    ...fc.sample(fc.integer({ min: 0x20000, max: 0x2a6df }), { seed: SEED, numRuns: length })
  );

const listTextValues = ({ format, maxLength }) =>
  VALUES_BY_FORMAT[format] ?? [...ODD_TEXTS, createLongText(maxLength)];

const listArrayValues = ({ maxItems }, [item] = []) =>
  [0, 2, Math.min(maxItems, 200)].map(length => Array(length).fill(item));

/** Values at the edges of `schema`. Most pass validation, and so reach the handler. */
const listEdgeValues = ({ path, schema }, validValue) => {
  if (path === 'query.cursor') return ODD_CURSORS;
  if (schema.enum) return schema.enum;
  if (schema.type === 'boolean') return [true, false];
  if (schema.type === 'string') return listTextValues(schema);
  if (schema.type === 'array') return listArrayValues(schema, validValue);
  if (schema.type === 'object') return [{}];
  return [schema.minimum, schema.maximum, 0, 1e-300];
};

const sampleWrongValues = seed =>
  fc.sample(fc.oneof(fc.constantFrom(...WRONG_TYPE_VALUES), fc.jsonValue()), { seed, numRuns: 2 });

/** Copies of the valid `request` with odd values: in each of `fields` alone, then in several. */
export const listOddRequests = (request, fields) => {
  if (fields.length === 0) return [];
  const toChanges = ({ path }, values) => values.map(value => ({ path, value }));
  const edgeChanges = fields.flatMap(field =>
    toChanges(field, [undefined, null, ...listEdgeValues(field, get(request, field.path))])
  );
  const wrongChanges = fields.flatMap((field, index) =>
    toChanges(field, sampleWrongValues(SEED + index))
  );
  const combination = fc.array(fc.constantFrom(...edgeChanges), { minLength: 2, maxLength: 3 });
  return [
    ...[...edgeChanges, ...wrongChanges].map(change => [change]),
    ...fc.sample(combination, { seed: SEED, numRuns: fields.length }),
  ].map(changes =>
    changes.reduce((copy, { path, value }) => replaceField(copy, path, value), request)
  );
};

const FIXED_LENGTH_FORMATS = ['uuid', 'date', 'date-time', 'wall-time', 'phone'];

export const needsUpperBound = ({ schema }) =>
  !['boolean', 'object'].includes(schema.type) &&
  !schema.enum &&
  !FIXED_LENGTH_FORMATS.includes(schema.format);

export const createOversizedValue = ({ path, schema: { maxLength, maxItems, maximum } }) => {
  if (maxLength) return 'x'.repeat(maxLength + 1);
  if (maxItems) return Array(maxItems + 1).fill(null);
  if (maximum) return maximum + 1;
  throw new Error(`${path} has no upper bound`);
};
