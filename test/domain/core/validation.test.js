import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  DATE,
  defineInteger,
  defineObject,
  defineText,
  INSTANT,
  parseBody,
} from '../../../domain/index.js';

const parseValue = (schema, value) => parseBody(defineObject({ value: schema }), { value }).value;

test('an instant with an offset is normalized to UTC', () => {
  assert.equal(parseValue(INSTANT, '2027-10-04T07:00:00+01:00'), '2027-10-04T06:00:00.000Z');
});

test('text is trimmed and keeps its emoji', () => {
  assert.equal(parseValue(defineText(10), '  Müller 👍 '), 'Müller 👍');
});

test('unknown properties are removed', () => {
  assert.deepEqual(parseBody(defineObject({}), { facilityId: 'x' }), {});
});

const INVALID_VALUES = {
  'blank text': [defineText(10), ' \n '],
  'text with NUL': [defineText(10), 'a\0'],
  'text with an unpaired surrogate': [defineText(10), 'a\uD83D'],
  'an impossible date': [DATE, '2027-02-30'],
  'a date in year 0': [DATE, '0000-01-01'],
  'an instant on an impossible date': [INSTANT, '2027-02-30T07:00:00Z'],
  'an instant without an offset': [INSTANT, '2027-10-04T07:00:00'],
  'a number sent as text': [defineInteger(0, 9), '3'],
};

for (const [description, [schema, value]] of Object.entries(INVALID_VALUES)) {
  test(`${description} gets a 422 that names the field`, () => {
    assert.throws(() => parseValue(schema, value), { status: 422, message: /^value / });
  });
}
