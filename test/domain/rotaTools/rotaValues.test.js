import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIST_HEADER, planImport } from './planImport.js';

for (const date of [
  '2027-10-14',
  '2027/10/14',
  '14/10/2027',
  '10/14/2027',
  '14.10.27',
  '14-Oct-27',
  'Thursday, October 14th 2027',
  'Thu 14 Oct',
  '14 de octubre de 2027',
  '2027-10-14 00:00',
  '46674',
]) {
  test(`the date ${date} is read without a question`, () => {
    assert.deepEqual(planImport([LIST_HEADER, `${date}|07:00|15:00|Wen Zhao`]).shifts, [
      'wen 2027-10-14 07:00 15:00',
    ]);
  });
}

for (const text of [
  'E',
  'early',
  '07:00-15:00',
  '7am - 3pm',
  '7 a.m. to 3 P.M.',
  '7-3pm',
  '0700–1500',
  '7.00-15.00',
  '7h-15h',
  '7:00:00 AM-3:00:00 PM',
  '0.2916666-0.625',
]) {
  test(`the shift ${text} is 07:00 to 15:00`, () => {
    assert.deepEqual(planImport(['Name|2027-10-04', `Wen Zhao|${text}`]).shifts, [
      'wen 2027-10-04 07:00 15:00',
    ]);
  });
}

for (const name of ['INES DUARTE', 'Duarte, Inés', 'ines@example.org']) {
  test(`the name ${name} is read without a question`, () => {
    assert.deepEqual(planImport(['Name|2027-10-04', `${name}|E`]).shifts, [
      'ines 2027-10-04 07:00 15:00',
    ]);
  });
}

const QUESTION_CASES = [
  [
    '04/10/2027|07:00|15:00|Wen Zhao',
    'dateOrder:04/10/2027',
    'dayFirst',
    'wen 2027-10-04 07:00 15:00',
  ],
  [
    '04/10/2027|07:00|15:00|Wen Zhao',
    'dateOrder:04/10/2027',
    'monthFirst',
    'wen 2027-04-10 07:00 15:00',
  ],
  ['4 Oct|07:00|15:00|Wen Zhao', 'date:row 2', '2028-10-04', 'wen 2028-10-04 07:00 15:00'],
  ['2027-10-04|2|10|Wen Zhao', 'times:2–10', '14:00–22:00', 'wen 2027-10-04 14:00 22:00'],
  ['2027-10-04|07:00|15:00|Sam Reyes', 'person:sam reyes', 'sam2', 'sam2 2027-10-04 07:00 15:00'],
  ['2027-10-04|07:00|15:00|Wen', 'person:wen', 'wen', 'wen 2027-10-04 07:00 15:00'],
];

for (const [line, key, answer, expectedShift] of QUESTION_CASES) {
  test(`${key} adds no shift until it is answered, here with ${answer}`, () => {
    assert.deepEqual(planImport([LIST_HEADER, line]).shifts, []);
    assert.deepEqual(planImport([LIST_HEADER, line], { [key]: answer }).shifts, [expectedShift]);
  });
}

test('a file whose dates are all like 04/10/2027 asks whether day or month is first', () => {
  const { questions } = planImport(['Name|04/10/2027|05/10/2027', 'Wen Zhao|E|E']);
  assert.deepEqual(
    questions.map(({ options }) => options),
    [['dayFirst', 'monthFirst']]
  );
});

test('one date that can be read only one way settles the order of the others', () => {
  const { shifts } = planImport(['Name|04/10/2027|13/10/2027', 'Wen Zhao|E']);
  assert.deepEqual(shifts, ['wen 2027-10-04 07:00 15:00']);
});

test('an answer that is not among the options leaves the question open', () => {
  const { questions } = planImport(['Name|2027-10-04', 'Wen|E'], { 'person:wen': 'stranger' });
  assert.equal(questions[0].answer, null);
});

test('an unknown code is asked about once', () => {
  const { questions } = planImport(['Name|2027-10-04|2027-10-05', 'Wen Zhao|LD|ld']);
  assert.deepEqual(
    questions.map(({ key }) => key),
    ['shiftType:ld']
  );
});

test("a name beside someone else's email address is asked about", () => {
  const { shifts, questions } = planImport([
    'Name|Email|2027-10-04',
    'Wen Zhao|ines@example.org|E',
  ]);
  assert.deepEqual(shifts, []);
  assert.equal(questions[0].kind, 'person');
});
