import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

import { getCell, hasErrorValue, hasValue } from './cells.js';
import {
  assertColumn,
  findField,
  getNameColumn,
  HEADER_SEARCH_ROW_COUNT,
  isDataRow,
  listUnusedHeadings,
  mapColumns,
  PERSON_FIELDS,
  readFields,
} from './columns.js';
import { isDateLike } from './dateParts.js';

const DAYS_PER_WEEK = 7;
const WEEKDAY_INITIALS_PATTERN = /MTWTF|LM[MX]JV/i;
// A title has at most two dates side by side.
const CERTAIN_DATE_RUN_LENGTH = 3;

const hasDigit = ({ text }) => /\d/.test(text);

const measureDateRun = cells => {
  let runLength = 0;
  let maxRunLength = 0;
  for (const { text } of cells.filter(hasValue)) {
    runLength = isDateLike(text) ? runLength + 1 : 0;
    maxRunLength = Math.max(maxRunLength, runLength);
  }
  return Math.min(maxRunLength, CERTAIN_DATE_RUN_LENGTH);
};

/** The first row of dates, if any. */
export const findGridHeader = cellRows =>
  maxBy(
    cellRows.slice(0, HEADER_SEARCH_ROW_COUNT).filter(isDataRow),
    cells => measureDateRun(cells) || undefined
  );

/** Every column from the first to the last of the row's dates and of `knownColumns`. */
const listDayColumns = (cells, knownColumns = []) => {
  const columns = [
    ...knownColumns,
    ...cells.filter(({ text }) => isDateLike(text)).map(({ column }) => column),
  ];
  return range(Math.min(...columns), Math.max(...columns) + 1);
};

/** Joins a heading of two rows, such as "Mon" above "4 Oct". */
const mergeDateCells = (upper, lower) => {
  if (!upper) return lower;
  if (hasDigit(upper) !== hasDigit(lower)) {
    const [weekday, date] = hasDigit(lower) ? [upper, lower] : [lower, upper];
    const text = `${weekday.text} ${date.text}`.trim();
    if (isDateLike(text)) return { ...date, text };
  }
  return isDateLike(upper.text) && !isDateLike(lower.text) ? upper : lower;
};

/** A row of dates or weekdays. A person's row can hold numbers too, but it has their name. */
const isHeadingRow = (dayCells, nameCell, isShiftRow) => {
  const texts = dayCells.filter(hasValue).map(cell => cell.text);
  const hasName = hasValue(nameCell) && !findField(nameCell.text);
  // Otherwise the rows below broken date formulas would take the previous table's dates.
  if (!hasName && dayCells.some(hasErrorValue)) return true;
  const dateTexts = texts.filter(
    text => !(hasName && /^\d\d?([.,]\d+)?$/.test(text)) && isDateLike(text)
  );
  const dateCount = new Set(dateTexts).size;
  if (dateCount >= DAYS_PER_WEEK || WEEKDAY_INITIALS_PATTERN.test(texts.join(''))) return true;
  if (dateCount <= texts.length / 2) return false;
  // Excel stores a typed "7-3" as 7 March, so an assignee's row can hold a few dates.
  const mayHoldShifts = hasName && dayCells.some(hasDigit);
  return !mayHoldShifts || !isShiftRow(nameCell);
};

/** Without a name heading, the names are in the most varied column left of the dates. */
const findPersonColumns = (cellRows, headerRow, firstDayColumn) => {
  const headingCells = cellRows.slice(Math.max(0, headerRow - 2), headerRow + 1).flat();
  const columns = pick(mapColumns([...cellRows[headerRow - 1], ...headingCells]), PERSON_FIELDS);
  if (getNameColumn(columns)) return columns;
  const countNames = column =>
    new Set(cellRows.slice(headerRow).map(cells => cells[column - 1]?.text.replace(/\d/g, '')))
      .size;
  return { ...columns, name: maxBy(range(1, firstDayColumn), countNames) };
};

/** Reads names down and dates across. A later row of dates starts another table. */
export const readGrid = (cellRows, header, isShiftRow) => {
  let headingRow = header[0].row;
  let dayColumns = listDayColumns(header);
  const columns = findPersonColumns(cellRows, headingRow, dayColumns[0]);
  assertColumn(getNameColumn(columns), 'name');

  const personColumns = Object.values(columns);
  const entries = [];
  const unusedHeadings = listUnusedHeadings(header, [...personColumns, ...dayColumns]);
  const dateRows = [dayColumns.map(column => getCell(header, column))];
  for (const cells of cellRows.slice(headingRow).filter(isDataRow)) {
    const fields = readFields(cells, columns);
    const dayCells = dayColumns.map(column => getCell(cells, column));
    if (isHeadingRow(dayCells, fields.name, isShiftRow)) {
      const upperCells = headingRow === cells[0].row - 1 ? dateRows.pop() : [];
      const findUpperCell = column => upperCells.find(cell => cell.column === column);
      headingRow = cells[0].row;
      dayColumns = listDayColumns(cells, dayColumns);
      unusedHeadings.push(...listUnusedHeadings(cells, [...personColumns, ...dayColumns]));
      dateRows.push(
        dayColumns.map(column => mergeDateCells(findUpperCell(column), getCell(cells, column)))
      );
    } else {
      const dates = dateRows.at(-1).filter(({ column }) => hasValue(cells[column - 1]));
      entries.push(...dates.map(date => ({ ...fields, date, shift: cells[date.column - 1] })));
    }
  }

  const usedDateCells = new Set(entries.map(({ date }) => date));
  return {
    isGrid: true,
    entries,
    dateCells: dateRows.flat().filter(cell => hasValue(cell) || usedDateCells.has(cell)),
    unusedHeadings: uniq(unusedHeadings),
  };
};
