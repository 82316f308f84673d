import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDiagnosisIndex, searchDiagnoses } from '../../../domain/care/index.js';
import {
  mergeDiagnoses,
  parseCmsCodes,
  readBundledDiagnoses,
} from '../../../scripts/diagnosisFiles.js';

const rows = await readBundledDiagnoses();
const index = createDiagnosisIndex(rows);

test('the bundled list has at least 500 codes', () => {
  assert.ok(rows.length >= 500, `row count is ${rows.length}`);
});

test('bundled codes are unique', () => {
  assert.equal(new Set(rows.map(([code]) => code)).size, rows.length);
});

for (const [searchText, expectedCode] of [
  ['diabetes', 'E11.9'],
  ['diab', 'E11.9'],
  ['e119', 'E11.9'],
  [' E11.9 ', 'E11.9'],
  ['diabetes type 1', 'E10.9'],
  ['COPD', 'J44.9'],
  ['UTI', 'N39.0'],
  ['CHF', 'I50.9'],
  ['stroke', 'I63.9'],
  ['pressure sore', 'L89.90'],
  ['pressure sores', 'L89.90'],
  ['stage 2 pressure sore, left heel', 'L89.622'],
  ['anaemia', 'D64.9'],
  ['anemia', 'D64.9'],
  ['angina', 'I20.9'],
  ['haematuria', 'R31.9'],
  ['cystitis without haematuria', 'N30.00'],
  ['anxiety', 'F41.9'],
  ['hypoglycaemia', 'E16.2'],
  ['oedema', 'R60.9'],
  ['diarrhoea', 'R19.7'],
  ['brain tumour', 'C71.9'],
  ['Alzheimer’s', 'G30.9'],
  ['parkinsons', 'G20.A1'],
  ['Ménière', 'H81.09'],
  ['C. diff', 'A04.72'],
  ['PE', 'I26.99'],
]) {
  test(`"${searchText}" lists ${expectedCode} first`, () => {
    assert.equal(searchDiagnoses(index, searchText)[0].code, expectedCode);
  });
}

test('a word that matches nothing empties the result', () => {
  assert.deepEqual(searchDiagnoses(index, 'diabetes 당뇨병'), []);
});

test('a short prefix returns at most 50 results', () => {
  assert.equal(searchDiagnoses(index, 'u').length, 50);
});

test('CMS codes gain their dot', () => {
  const titlesByCode = parseCmsCodes('X01     First\r\nX029    Second\r\nX03XXXA Third\r\n');
  assert.deepEqual(
    [...titlesByCode],
    [
      ['X01', 'First'],
      ['X02.9', 'Second'],
      ['X03.XXXA', 'Third'],
    ]
  );
});

test('a CMS file may have a byte order mark, any whitespace and blank lines', () => {
  assert.deepEqual(
    [...parseCmsCodes('\uFEFFX029\tSecond\u00A0title \n\n')],
    [['X02.9', 'Second title']]
  );
});

test('a line in another layout is rejected with its number', () => {
  assert.throws(() => parseCmsCodes('X01     First\n00002 X029    1 Second\n'), /Line 2 /);
});

test('conversion keeps bundled codes first with their terms, and omits retired ones', () => {
  const bundledRows = [
    ['X02.9', 'Old title', 'term'],
    ['X09', 'Retired'],
  ];
  const titlesByCode = new Map([
    ['X01', 'First'],
    ['X02.9', 'Second'],
  ]);
  assert.deepEqual(mergeDiagnoses(bundledRows, titlesByCode), [
    ['X02.9', 'Second', 'term'],
    ['X01', 'First'],
  ]);
});
