import { MAX_SHIFT_MINUTES } from '../index.js';
import { createSynonymLookup, hasValue } from './cells.js';
import { createIdResolver } from './matching.js';
import { ANSWERS } from './schemas.js';
import { isTimeLike, listTimeReadings, splitTimeRange } from './times.js';

const findAbsence = createSynonymLookup({
  off: 'off, day off, rest, rest day, libre, descanso',
  leave: 'al, annual leave, leave, holiday, vacation, time off, sick, vacaciones, permiso, baja',
});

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
    if (!namedType && findAbsence(cell.text)) return [];
    const range = !namedType && splitTimeRange(cell.text);
    if (range) return readTimeRange(cell, range, review);
    const typeId = namedType?.id ?? resolveTypeId(cell);
    return shiftTypes
      .filter(({ id }) => id === typeId)
      .map(({ startTime, endTime }) => ({ startTime, endTime, isTyped: false, cell }));
  };

  const splitShiftCell = cell => {
    const texts = cell.text.split(/\s*[/+,;&]\s*/);
    const isCombination =
      !findNamedType(cell.text) && texts.every(text => findNamedType(text) ?? splitTimeRange(text));
    return isCombination ? texts.map(text => ({ ...cell, text })) : [cell];
  };

  return ({ shift, start, end }) => {
    const hasTimes = Boolean(start && end) && [start, end].some(hasValue);
    if (!hasTimes && hasValue(shift)) return splitShiftCell(shift).flatMap(readShiftCell);
    if (hasTimes && findAbsence(start.text)) return [];
    const invalidCells = (hasTimes ? [start, end] : [shift ?? start]).filter(
      cell => !isTimeLike(cell.text)
    );
    for (const cell of invalidCells)
      review.reportProblem(cell.text ? 'invalid_time' : 'missing_time', cell);
    return invalidCells.length > 0 ? [] : readTimeRange(start, [start.text, end.text], review);
  };
};
