import { MAX_SHIFT_MINUTES } from '../index.js';
import { createSynonymPredicate, hasValue } from './cells.js';
import { createIdResolver } from './matching.js';
import { ANSWERS } from './schemas.js';
import { isTimeLike, listTimeReadings, splitTimeRange } from './times.js';

const isAbsence = createSynonymPredicate(
  'off, day off, rest, rest day, libre, descanso, al, annual leave, leave, holiday, vacation, time off, sick, vacaciones, permiso, baja'
);

const readTimeRange = (cell, [startText, endText], review) => {
  const options = listTimeReadings(startText, endText, MAX_SHIFT_MINUTES).map(
    ({ startTime, endTime }) => `${startTime}–${endTime}`
  );
  const rangeCell = { ...cell, text: `${startText}–${endText}` };
  const answer =
    options.length === 1
      ? options[0]
      : review.askQuestion('times', rangeCell, { options: [...options, ANSWERS.SKIP] });
  if (!answer) return [];
  const [startTime, endTime] = answer.split('–');
  return [{ startTime, endTime, isTyped: true, cell: rangeCell }];
};

const reportInvalidTimes = (cells, review) => {
  for (const cell of cells) review.reportProblem(cell.text ? 'invalid_time' : 'missing_time', cell);
  return [];
};

const readTimeCells = (start, end, review) => {
  if (isAbsence(start.text)) return [];
  const invalidCells = [start, end].filter(cell => !isTimeLike(cell.text));
  if (invalidCells.length > 0) return reportInvalidTimes(invalidCells, review);
  return readTimeRange(start, [start.text, end.text], review);
};

const toTypeTimes = ({ startTime, endTime }, cell) => ({
  startTime,
  endTime,
  isTyped: false,
  cell,
});

/**
 * Returns `readTimes(entry)`: the `{ startTime, endTime, isTyped, cell }` of each of the entry's
 * shifts. A day off has none, and a cell such as "E/L" has two.
 */
export const createTimesReader = (shiftTypes, review) => {
  const resolveTypeId = createIdResolver(review, 'shiftType', shiftTypes);
  const findNamedType = text =>
    shiftTypes.find(({ code }) => code.toLowerCase() === text.toLowerCase()) ??
    shiftTypes.find(({ name }) => name.toLowerCase() === text.toLowerCase());

  const readShiftCell = cell => {
    const namedType = findNamedType(cell.text);
    if (namedType) return [toTypeTimes(namedType, cell)];
    if (isAbsence(cell.text)) return [];
    const range = splitTimeRange(cell.text);
    if (range) return readTimeRange(cell, range, review);
    const typeId = resolveTypeId(cell);
    const type = shiftTypes.find(({ id }) => id === typeId);
    return type ? [toTypeTimes(type, cell)] : [];
  };

  const splitShiftCell = cell => {
    const texts = cell.text.split(/\s*[/+,;&]\s*/);
    const isCombination =
      !findNamedType(cell.text) && texts.every(text => findNamedType(text) ?? splitTimeRange(text));
    return isCombination ? texts.map(text => ({ ...cell, text })) : [cell];
  };

  return ({ shift, start, end }) => {
    if (start && end && [start, end].some(hasValue)) return readTimeCells(start, end, review);
    if (hasValue(shift)) return splitShiftCell(shift).flatMap(readShiftCell);
    return reportInvalidTimes([shift ?? start], review);
  };
};
