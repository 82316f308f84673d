import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWorkloads, getWallTimes } from '../../../domain/scheduling/index.js';
import { planRotaImport, readRota } from '../../../domain/scheduling/tools/index.js';
import { FACILITY } from './generateRota.js';

const RECORDS = {
  today: '2027-09-20',
  users: Object.entries({
    ines: 'Inés Duarte',
    wen: 'Wen Zhao',
    sam1: 'Sam Reyes',
    sam2: 'Sam Reyes',
  }).map(([id, name]) => ({
    id,
    name,
    email: `${id}@example.org`,
    role: 'nurse',
    active: true,
    departmentIds: ['maple'],
  })),
  departments: [{ id: 'maple', name: 'Maple wing' }],
  shiftTypes: [
    { id: 'early', name: 'Early', code: 'E', startTime: '07:00', endTime: '15:00' },
    { id: 'late', name: 'Late', code: 'L', startTime: '15:00', endTime: '23:00' },
    { id: 'night', name: 'Night', code: 'N', startTime: '23:00', endTime: '07:00' },
  ],
};
const LIST_HEADER = 'Date|Start|End|Name';

/** Each line is a row with "|" between its cells. `answersByKey` answers the questions. */
const planImport = (lines, answersByKey = {}) => {
  const rows = lines.map(line => (line ? line.split('|') : []));
  const answers = Object.entries(answersByKey).map(([key, value]) => ({ key, value }));
  const workloads = createWorkloads({ ...RECORDS, facility: FACILITY, shifts: [], timeOff: [] });
  const rota = readRota({ rows, answers, departmentId: 'maple' }, RECORDS);
  const plan = planRotaImport(rota, { facility: FACILITY, storedShifts: [], workloads });
  return {
    ...plan,
    shifts: plan.items.map(({ shift }) =>
      [shift.assigneeId ?? 'open', ...Object.values(getWallTimes(shift, FACILITY.timezone))].join(
        ' '
      )
    ),
    problems: plan.problems.map(({ code, row, column }) => [code, row, column]),
  };
};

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
  ['4 Oct|07:00|15:00|Wen Zhao', 'date:4 oct', '2028-10-04', 'wen 2028-10-04 07:00 15:00'],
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

const LAYOUTS = {
  'title rows and empty rows': [
    'Rota from|4 Oct 2027',
    '',
    'Name|2027-10-04|2027-10-05',
    '',
    'Wen Zhao|E|N',
  ],
  'no name heading': ['|2027-10-04|2027-10-05', 'Wen Zhao|E|N'],
  'weekdays above the dates': ['Name|Mon|Tue', '|4/10|5/10', 'Wen Zhao|E|N'],
  'weekdays below the dates': ['|4 Oct|5 Oct', 'Staff|Monday|Tuesday', 'Wen Zhao|E|N'],
  'stacked tables': ['Name|2027-10-04', 'Wen Zhao|E', '', 'Week 2|2027-10-05', 'Wen Zhao|N'],
  'sections and totals': [
    'Name|Hours|2027-10-04|2027-10-05|Total',
    'Nurses',
    'Wen Zhao|30|E|N|16',
    'Total|30|1|1|16',
  ],
  'days off': [
    'Name|2027-10-04|2027-10-05|2027-10-06|2027-10-07|2027-10-08',
    'Wen Zhao|E|N|OFF|A/L|-',
  ],
  'first and last names': ['Surname|First name|2027-10-04|2027-10-05', 'Zhao|Wen|E|N'],
  'a list of codes': [
    'EMPLOYEE|Day|shift|date',
    'Wen Zhao|Mon|E|2027-10-04',
    'Wen Zhao|Tue|N|2027-10-05',
  ],
  'a list of dates with times': [
    'Name|Start|End',
    'Wen Zhao|2027-10-04 07:00|2027-10-04 15:00',
    'Wen Zhao|2027-10-05T23:00|2027-10-06T07:00',
  ],
};

for (const [name, lines] of Object.entries(LAYOUTS)) {
  test(`a rota with ${name} is read`, () => {
    const { shifts, problems, questions } = planImport(lines);
    assert.deepEqual(shifts, ['wen 2027-10-04 07:00 15:00', 'wen 2027-10-05 23:00 07:00']);
    assert.deepEqual([...problems, ...questions], []);
  });
}

for (const [first, second] of [
  ['mon', 'tue'],
  ['4', '5'],
  ['lun 4', 'mar 5'],
]) {
  test(`the heading "${second}" follows from the date given for "${first}"`, () => {
    const { shifts } = planImport([`Name|${first}|${second}`, 'Wen Zhao||E'], {
      [`date:${first}`]: '2027-10-04',
    });
    assert.deepEqual(shifts, ['wen 2027-10-05 07:00 15:00']);
  });
}

test('dates without a year run on into January', () => {
  const { shifts } = planImport(['Name|31 Dec|1 Jan', 'Wen Zhao||E'], {
    'date:31 dec': '2027-12-31',
  });
  assert.deepEqual(shifts, ['wen 2028-01-01 07:00 15:00']);
});

test('a cell with two codes gives two shifts', () => {
  assert.deepEqual(planImport(['Name|2027-10-04', 'Wen Zhao|E/L']).shifts, [
    'wen 2027-10-04 07:00 15:00',
    'wen 2027-10-04 15:00 23:00',
  ]);
});

test('a row without a name is an open shift', () => {
  assert.deepEqual(planImport([`${LIST_HEADER}|Role`, '2027-10-04|07:00|15:00||HCA']).shifts, [
    'open 2027-10-04 07:00 15:00',
  ]);
});

test('a shift with short rest is added with its warning', () => {
  const { items } = planImport(['Name|2027-10-04|2027-10-05', 'Wen Zhao|L|E']);
  assert.deepEqual(items[1].warnings, [{ code: 'short_rest', minutes: 480 }]);
});

for (const [line, code, column] of [
  ['31/11/2027|07:00|15:00|Wen Zhao', 'invalid_date', 1],
  ['Tue 4 Oct 2027|07:00|15:00|Wen Zhao', 'invalid_date', 1],
  ['|07:00|15:00|Wen Zhao', 'missing_date', 1],
  ['2027-10-05|07:00|25:00|Wen Zhao', 'invalid_time', 3],
  ['2027-10-05|||Wen Zhao', 'missing_time', 2],
  ['2027-10-05|07:00|23:30|Wen Zhao', 'shift_too_long', 2],
  ['2027-10-05|07:00|2027-10-06 15:00|Wen Zhao', 'invalid_end_date', 2],
  ['2027-03-28|01:30|09:00|Wen Zhao', 'shift_time_skipped', 2],
  ['2027-10-04|14:00|22:00|Wen Zhao', 'overlap', 2],
]) {
  test(`${line} is reported as ${code} at its row and column`, () => {
    const { problems, shifts } = planImport([LIST_HEADER, '2027-10-04|07:00|15:00|Wen Zhao', line]);
    assert.deepEqual(problems, [[code, 3, column]]);
    assert.equal(shifts.length, 1);
  });
}

test('a list without a name column is refused, not read as open shifts', () => {
  assert.throws(() => planImport(['Date|Start|End|Who', '2027-10-04|07:00|15:00|Wen Zhao']), {
    code: 'no_name_column',
  });
});

test('dates more than a year apart are refused', () => {
  assert.throws(() => planImport(['Name|2027-10-04|2072-10-05', 'Wen Zhao|E|E']), {
    code: 'too_many_days',
  });
});
