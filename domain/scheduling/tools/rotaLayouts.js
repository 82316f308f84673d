// Both layouts become "entries": for each shift, its cells by field.
import omit from 'lodash/omit.js';

import { hasValue, toCellRows } from './cells.js';
import {
  assertColumn,
  findHeader,
  getNameColumn,
  isDataRow,
  listUnusedHeadings,
  mapColumns,
  readFields,
} from './columns.js';
import { isDateLike } from './dateParts.js';
import { findGridHeader, readGrid } from './rotaGrid.js';

const DATE_AND_TIME_PATTERN = /^(.{6,}?),?[ T](\d\d?:\d\d.*)$/;

const splitDateAndTime = cell => {
  const [, dateText, timeText] = DATE_AND_TIME_PATTERN.exec(cell?.text ?? '') ?? [];
  return dateText
    ? [
        { ...cell, text: dateText },
        { ...cell, text: timeText },
      ]
    : [undefined, cell];
};

const readListEntry = (cells, columns) => {
  const fields = readFields(cells, columns);
  const [startDate, start] = splitDateAndTime(fields.start);
  const [endDate = fields.endDate, end] = splitDateAndTime(fields.end);
  const date = startDate ?? fields.date ?? fields.day ?? { ...start, text: '' };
  return { ...fields, date, start, end, endDate };
};

const readList = (cellRows, header) => {
  const columns = omit(mapColumns(header), 'phone', 'weeklyHours');
  assertColumn(getNameColumn(columns), 'name');
  assertColumn(columns.shift ?? (columns.start && columns.end), 'time');
  const entries = cellRows
    .slice(header[0].row)
    .filter(isDataRow)
    .map(cells => readListEntry(cells, columns));
  assertColumn(columns.date ?? columns.day ?? entries.some(entry => entry.date.text), 'date');
  const dateCells = entries.flatMap(({ date, endDate }) =>
    hasValue(endDate) ? [date, endDate] : date
  );
  return {
    isGrid: false,
    entries,
    dateCells,
    unusedHeadings: listUnusedHeadings(header, Object.values(columns)),
  };
};

/** Reads a list with one row a shift, or a grid with names down and dates across. */
export const readRotaLayout = (rows, isShiftRow) => {
  const cellRows = toCellRows(rows);
  const header = findHeader(cellRows);
  const { date, day, start, end, shift } = mapColumns(header);
  const hasListColumns = Boolean((start && end) || (shift && (date ?? day)));
  const isList = hasListColumns && !header.some(({ text }) => isDateLike(text));
  const gridHeader = isList ? null : findGridHeader(cellRows);
  // Dates below a "Date" heading belong to a list that lacks its time columns.
  const isGrid = gridHeader && !(date && isDateLike(gridHeader[date - 1]?.text ?? ''));
  return isGrid ? readGrid(cellRows, gridHeader, isShiftRow) : readList(cellRows, header);
};
