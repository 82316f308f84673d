import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { parseSheets } from '../../../server/scheduling/tools/sheetParser.js';
import { createWorkbook, startRotaServer, uploadSpreadsheet } from './support.js';

const server = await startRotaServer();
after(server.close);
const { admin } = await server.createFacility();

const parseRows = async content => (await parseSheets(Buffer.from(content)))[0].rows;

const createEditedWorkbook = async editSheetXml => {
  const path = 'xl/worksheets/sheet1.xml';
  const files = unzipSync(await createWorkbook([{ data: [['Name']] }]));
  return zipSync({ ...files, [path]: strToU8(editSheetXml(strFromU8(files[path]))) });
};

const CSV_FORMS = {
  commas: 'Name,Role\nInés Duarte,Nurse\n',
  semicolons: 'Name;Role\nInés Duarte;Nurse',
  tabs: 'Name\tRole\nInés Duarte\tNurse',
  'a byte order mark and mixed line ends': '\uFEFFName,Role\r\nInés Duarte,Nurse\r\r\n',
  'quotes and stray spaces': '" Name ","Role"\n"Inés\u00A0\nDuarte", Nurse',
  'decomposed accents': 'Name,Role\nIne\u0301s Duarte,Nurse',
  'trailing separators': 'Name,Role,,\nInés Duarte,Nurse,,\n,,,\n',
};

for (const [name, text] of Object.entries(CSV_FORMS)) {
  test(`CSV with ${name} gives the same rows`, async () => {
    assert.deepEqual(await parseRows(text), [
      ['Name', 'Role'],
      ['Inés Duarte', 'Nurse'],
    ]);
  });
}

test('a title with a comma does not change the separator or the row numbers', async () => {
  assert.deepEqual(await parseRows('Staff, October\n\nName;Role;Hours\nWen;Nurse;37,5'), [
    ['Staff, October'],
    [],
    ['Name', 'Role', 'Hours'],
    ['Wen', 'Nurse', '37,5'],
  ]);
});

test("a workbook's dates, times, durations and numbers become text", async () => {
  const cells = [
    { value: 46664, format: 'dd/mm/yyyy' },
    { value: 7 / 24, format: 'hh:mm' },
    { value: 37.5 / 24, format: '[h]:mm' },
    { value: 37.5 },
  ];
  assert.deepEqual(await parseRows(await createWorkbook([{ data: [cells] }])), [
    ['2027-10-04 00:00', '07:00', '37:30', '37.5'],
  ]);
});

const FORMULA_CELLS = [
  ['an error value', '<c r="A2" t="e"><f>Z9</f><v>#REF!</v></c>', '#REF!'],
  ['no stored result', '<c r="A2"><f>Z9</f><v></v></c>', '#N/A'],
  ['an empty result', '<c r="A2" t="str"><f>""</f><v></v></c>', ''],
  ['a numeric result', '<c r="A2"><f>5*8</f><v>40</v></c>', '40'],
];

for (const [name, cellXml, expectedText] of FORMULA_CELLS) {
  test(`a formula with ${name} reads as "${expectedText}"`, async () => {
    const rowXml = `<row r="2">${cellXml}<c r="B2"/><c r="C2"><v>1</v></c></row>`;
    const workbook = await createEditedWorkbook(xml => xml.replace('</row>', `</row>${rowXml}`));
    assert.deepEqual(await parseRows(workbook), [['Name'], [expectedText, '', '1']]);
  });
}

test('an uploaded workbook answers with every sheet that has content', async () => {
  const workbook = await createWorkbook([
    { sheet: 'Blank', data: [[null]] },
    { sheet: 'Maple', data: [['a']] },
    { sheet: 'Oak', data: [['b']] },
  ]);
  assert.deepEqual((await uploadSpreadsheet(admin, workbook)).sheets, [
    { name: 'Maple', rows: [['a']] },
    { name: 'Oak', rows: [['b']] },
  ]);
});

const UNREADABLE_FILES = [
  ['an empty file', '', 422, 'empty_spreadsheet'],
  ['Windows-1252 text', Buffer.from('Name\nInés', 'latin1'), 422, 'not_utf8'],
  ['UTF-16 text', Buffer.from('\uFEFFName\nInés', 'utf16le'), 422, 'not_utf8'],
  ['a ZIP archive of text', zipSync({ 'a.txt': strToU8('a') }), 422, 'invalid_workbook'],
  ['a sheet of 6,001 rows', 'a\n'.repeat(6001), 413, 'too_many_rows'],
  ['a sheet of 401 columns', 'a,'.repeat(401), 413, 'too_many_columns'],
  [
    'a small workbook that unzips to over 20 MB',
    await createEditedWorkbook(xml => xml + ' '.repeat(21 * 1024 * 1024)),
    413,
    'workbook_too_large',
  ],
];

for (const [name, content, status, code] of UNREADABLE_FILES) {
  test(`${name} is refused with ${code}`, async () => {
    await assert.rejects(parseRows(content), { status, code });
  });
}

const REFUSED_UPLOADS = [
  ['an unclosed quote', 'Name,Role\n"Wen,Nurse\nSam,Nurse', 422, 'unbalanced_quote'],
  ['over 2 MB', Buffer.alloc(2 * 1024 * 1024 + 1, 'a'), 413, 'spreadsheet_too_large'],
  [
    'a value in the last possible cell',
    await createEditedWorkbook(xml =>
      xml.replace('</row>', '</row><row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')
    ),
    413,
    'workbook_too_large',
  ],
];

for (const [name, content, status, code] of REFUSED_UPLOADS) {
  test(`an upload with ${name} is refused with ${code}`, async () => {
    await assert.rejects(uploadSpreadsheet(admin, content), { status, code });
  });
}

test('a request without a file gets 422', async () => {
  await assert.rejects(admin.post('/spreadsheets', {}), { status: 422 });
});
