import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { addDays, countDaysBetween, getWeekday, isDate, listDates } from '../../index.js';
import { hasErrorValue } from './cells.js';
import { DATE_LANGUAGES, DATE_ORDERS, parseDateParts } from './dateParts.js';

const DAYS_PER_YEAR = 366;

const matchesParts = (date, { weekday, day }) =>
  (!day || Number(date.slice(8)) === day) && (!weekday || getWeekday(date) === weekday);

/** The dates that a day and month can mean. Without a four-digit year, those near `today`. */
const listCandidates = (parts, today) => {
  if (!parts?.month) return [];
  const { year, month, day } = parts;
  const nearYears = [-1, 0, 1].map(offset => Number(today.slice(0, 4)) + offset);
  const years = year > 99 ? [year] : nearYears.filter(each => !year || each % 100 === year);
  return years
    .map(each => [each, month, day].map(number => String(number).padStart(2, '0')).join('-'))
    .filter(date => isDate(date) && matchesParts(date, parts));
};

/** A date without a year is the one within half a year of the file's previous date. */
const narrowByYear = (candidates, parts, previousDate) =>
  previousDate && !parts?.year
    ? candidates.filter(date => Math.abs(countDaysBetween(previousDate, date)) < DAYS_PER_YEAR / 2)
    : candidates;

/** The dates that a heading such as "Mon" or "4" can mean, after `leftDate` in the same row. */
const listHeadingCandidates = (parts, leftDate, today) => {
  const dates = leftDate
    ? listDates(addDays(leftDate, 1), addDays(leftDate, 7))
    : listDates(addDays(today, -DAYS_PER_YEAR), addDays(today, DAYS_PER_YEAR));
  return dates.filter(date => matchesParts(date, parts));
};

/** The order that the file's dates prove, or else the answer to a question. */
const resolveDateOrder = (cells, { language, today, review }) => {
  const readings = uniq(cells.map(cell => cell.text)).map(text => {
    const [dayFirst, monthFirst] = DATE_ORDERS.map(order =>
      listCandidates(parseDateParts(text, language, order), today).join()
    );
    return { text, dayFirst, monthFirst };
  });
  const [ambiguous, decisive] = partition(
    readings.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst),
    ({ dayFirst, monthFirst }) => dayFirst && monthFirst
  );
  const provenOrders = DATE_ORDERS.filter(order => decisive.some(reading => reading[order]));
  if (provenOrders.length === 1) return provenOrders[0];
  const [example] = [...ambiguous, ...decisive];
  if (!example) return DATE_ORDERS[0];
  const cell = cells.find(({ text }) => text === example.text);
  return review.askQuestion('dateOrder', cell, { options: DATE_ORDERS });
};

const getProblemCode = cell => {
  if (hasErrorValue(cell)) return 'error_value';
  return cell.text ? 'invalid_date' : 'missing_date';
};

const askForDate = (cell, candidates, { today, review }) => {
  const [past, upcoming] = partition(candidates, date => date <= addDays(today, -7));
  const options = [...upcoming, ...past.reverse()];
  return review.askQuestion('date', cell, { options, subject: `row ${cell.row}` });
};

/**
 * Reads all of a file's date cells together, and returns a Map from cell to date. The first date
 * that lacks its year or month is asked about, and later ones follow from it.
 */
export const readDates = (cells, { isGrid, today, review }) => {
  const texts = uniq(cells.map(cell => cell.text));
  const countDates = language =>
    texts.filter(text => parseDateParts(text, language, 'dayFirst')).length;
  const language = maxBy(DATE_LANGUAGES, countDates);
  const order = resolveDateOrder(cells, { language, today, review });
  const datesByCell = new Map();
  if (!order) return datesByCell;

  let previous = {};
  for (const cell of cells) {
    const parts = parseDateParts(cell.text, language, order);
    const lacksMonth = isGrid && Boolean(parts) && !parts.month;
    const leftDate = previous.row === cell.row ? previous.date : null;
    const candidates = lacksMonth
      ? listHeadingCandidates(parts, leftDate, today)
      : narrowByYear(listCandidates(parts, today), parts, previous.date);

    if (candidates.length === 0) {
      review.reportProblem(getProblemCode(cell), cell);
    } else {
      const isAmbiguous = candidates.length > 1 || (lacksMonth && !leftDate);
      const date = isAmbiguous ? askForDate(cell, candidates, { today, review }) : candidates[0];
      if (!date) break;
      datesByCell.set(cell, date);
      previous = { date, row: cell.row };
    }
  }
  return datesByCell;
};
