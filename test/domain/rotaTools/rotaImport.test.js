import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { ApiError } from '../../../domain/index.js';
import { LIST_HEADER, planImport } from './planImport.js';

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
      'date:row 1': '2027-10-04',
    });
    assert.deepEqual(shifts, ['wen 2027-10-05 07:00 15:00']);
  });
}

test('a second table headed only by weekdays is asked about, not taken for the next week', () => {
  const lines = ['Name|Mon|Tue', 'Wen Zhao|E', 'Nights|Mon|Tue', 'Inés Duarte|N'];
  const { questions } = planImport(lines, { 'date:row 1': '2027-10-04' });
  assert.deepEqual(
    questions.map(({ answer }) => answer),
    ['2027-10-04', null]
  );
});

test('dates without a year run on into January', () => {
  const { shifts } = planImport(['Name|31 Dec|1 Jan', 'Wen Zhao||E'], {
    'date:row 1': '2027-12-31',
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

test('any arrangement of cells gives a plan or an API error', () => {
  const texts =
    'Name,Surname,Email,Date,End date,Start,End,Shift,Role,Unit,Total,Mon,4,31/2/27,2027-10-04,2027-10-05 07:00,5 Oct,E,E/L,7-3,07:00,24,Wen Zhao,Open,-,,';
  const line = fc.array(fc.constantFrom(...texts.split(','))).map(cells => cells.join('|'));
  const property = fc.property(fc.array(line), lines => {
    try {
      for (const [, row, column] of planImport(lines).problems) assert.ok(row > 0 && column > 0);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  });
  fc.assert(property, { seed: 3, numRuns: 400 });
});

for (const text of ['#REF!', '#N/A', '#DIV/0!', '#NAME?', '#¡VALOR!']) {
  test(`a shift cell with ${text} is a problem at that cell`, () => {
    const { problems, shifts } = planImport(['Name|2027-10-04|2027-10-05', `Wen Zhao|E|${text}`]);
    assert.deepEqual(problems, [['error_value', 2, 3]]);
    assert.deepEqual(shifts, ['wen 2027-10-04 07:00 15:00']);
  });
}

test('an error value in place of a name does not become an open shift', () => {
  const { problems, shifts } = planImport([LIST_HEADER, '2027-10-04|07:00|15:00|#REF!']);
  assert.deepEqual(problems, [['error_value', 2, 4]]);
  assert.deepEqual(shifts, []);
});

test("a table headed by error values does not take the previous table's dates", () => {
  const { problems, shifts } = planImport([
    'Name|2027-10-04',
    'Wen Zhao|E',
    'Name|#REF!',
    'Wen Zhao|N',
  ]);
  assert.deepEqual(problems, [['error_value', 3, 2]]);
  assert.deepEqual(shifts, ['wen 2027-10-04 07:00 15:00']);
});

// Excel stores a typed "7-3" as 7 March.
for (const name of ['Wen Zhao', 'Wen', 'wen@example.org', 'Open']) {
  test(`a date in the row of "${name}" does not start another table`, () => {
    const { shifts } = planImport(['Name|2027-10-04', `${name}|2027-03-07 00:00`, 'Inés Duarte|E']);
    assert.deepEqual(shifts, ['ines 2027-10-04 07:00 15:00']);
  });
}

const UNKNOWN_ROW_LINES = ['Name|2027-10-04', 'Agency|2027-03-07 00:00', 'Inés Duarte|E'];

test('a row with an unknown name and a few dates is asked about', () => {
  const { questions } = planImport(UNKNOWN_ROW_LINES);
  assert.deepEqual(
    questions.map(({ key, options }) => [key, options]),
    [['rowKind:agency', ['dates', 'shifts']]]
  );
});

for (const [answer, expectedDate] of [
  ['shifts', '2027-10-04'],
  ['dates', '2027-03-07'],
]) {
  test(`the answer "${answer}" for that row puts the next row on ${expectedDate}`, () => {
    const { shifts } = planImport(UNKNOWN_ROW_LINES, { 'rowKind:agency': answer });
    assert.deepEqual(shifts, [`ines ${expectedDate} 07:00 15:00`]);
  });
}

test('a date in place of a shift is asked about', () => {
  const { questions } = planImport(['Name|2027-10-04', 'Wen Zhao|2027-03-07 00:00']);
  assert.deepEqual(
    questions.map(({ kind, row, column }) => [kind, row, column]),
    [['shiftType', 2, 2]]
  );
});

test("a later table's unused column is listed", () => {
  const { unusedHeadings } = planImport([
    'Name|2027-10-04|Total',
    'Wen Zhao|E|8',
    'Name|2027-10-11|2027-10-12 (BH)|Total',
    'Wen Zhao|E|E|16',
  ]);
  assert.deepEqual(unusedHeadings, ['Total', '2027-10-12 (BH)']);
});
