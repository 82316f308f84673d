import dropRightWhile from 'lodash/dropRightWhile.js';
import isEmpty from 'lodash/isEmpty.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import trimEnd from 'lodash/trimEnd.js';
import Papa from 'papaparse';

import { ApiError, HOUR_MS, MINUTE_MS, toInstant } from '../../../domain/index.js';
import { assertWithinLimit, IMPORT_LIMITS } from '../../../domain/scheduling/tools/limits.js';
import { parseWorkbook } from './workbooks.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const EXCEL_EPOCH_MS = Date.parse('1899-12-30');

const decodeText = bytes => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError(422, 'not_utf8', 'file is neither an XLSX workbook nor valid UTF-8 text');
  }
};

const parseCsv = bytes => {
  const text = trimEnd(decodeText(bytes).replace(/\r\n?/g, '\n'), `\n ${DELIMITERS.join('')}`);
  // Papa Parse's own guess expects rows of equal length, which a title above the table defeats.
  const delimiter = maxBy(
    DELIMITERS,
    each => Papa.parse(text, { delimiter: each, preview: 50 }).data.flat().length
  );
  const { data, errors } = Papa.parse(text, { delimiter, preview: IMPORT_LIMITS.rowCount + 1 });
  assertWithinLimit('too_many_rows', data.length, IMPORT_LIMITS.rowCount);
  if (errors.length > 0) {
    const row = errors[0].row + 1;
    throw new ApiError(422, 'unbalanced_quote', `Row ${row}: ${errors[0].message}`, { row });
  }
  return [{ sheet: '', data }];
};

/** A workbook stores a time or a duration as a date shortly after its epoch. */
const formatDateValue = value => {
  const epochMs = Math.round(value / MINUTE_MS) * MINUTE_MS;
  const instant = toInstant(epochMs);
  if (instant >= '1905') return instant.slice(0, 16).replace('T', ' ');
  if (instant >= '1904') return instant.slice(11, 16);
  const hours = Math.floor((epochMs - EXCEL_EPOCH_MS) / HOUR_MS);
  return `${String(hours).padStart(2, '0')}${instant.slice(13, 16)}`;
};

const formatValue = value =>
  value instanceof Date && Number.isFinite(value.getTime())
    ? formatDateValue(value)
    : String(value ?? '');

const toCellText = value =>
  formatValue(value)
    .normalize()
    .slice(0, IMPORT_LIMITS.cellLength)
    .toWellFormed()
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim()
    .replace(/^'(?=[=+\-@])/, '');

const toRows = data => {
  const rows = dropRightWhile(
    data.map(values => dropRightWhile(values.map(toCellText), isEmpty)),
    isEmpty
  );
  assertWithinLimit('too_many_rows', rows.length, IMPORT_LIMITS.rowCount);
  for (const row of rows)
    assertWithinLimit('too_many_columns', row.length, IMPORT_LIMITS.columnCount);
  return rows;
};

/** Resolves to the `{ name, rows }` of each sheet that has content. Every cell is trimmed text. */
export const parseSheets = async bytes => {
  const isZip = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const sheets = (isZip ? await parseWorkbook(bytes) : parseCsv(bytes))
    .map(({ sheet, data }) => ({ name: sheet, rows: toRows(data) }))
    .filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0)
    throw new ApiError(422, 'empty_spreadsheet', 'file has no cell with a value');
  assertWithinLimit(
    'too_many_cells',
    sumBy(sheets, ({ rows }) => sumBy(rows, 'length')),
    IMPORT_LIMITS.cellCount
  );
  return sheets;
};
