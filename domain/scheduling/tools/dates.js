import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { addDays, getWeekday, isDate, listDates } from '../../index.js';
import { splitWords } from './cells.js';

const NAMES = {
  en: {
    weekdays: 'monday tuesday wednesday thursday friday saturday sunday',
    months: 'january february march april may june july august september october november december',
  },
  es: {
    weekdays: 'lunes martes miercoles jueves viernes sabado domingo',
    months:
      'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  },
};
const LANGUAGES = Object.keys(NAMES);
const DATE_ORDERS = ['dayFirst', 'monthFirst'];
const FILLER_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'de', 'del'];
const SERIAL_NUMBER_PATTERN = /^[4-6]\d{4}$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const TIME_RANGE_PATTERN = /:|^[\d.]+ ?[-–] ?[\d.]+$/;
const MIDNIGHT_SUFFIX_PATTERN = /[ T]0?0:00(:00)?$/;
const DAYS_PER_YEAR = 366;

const findNameNumber = (names, word = '') =>
  (word.length >= 3 && names.split(' ').findIndex(name => name.startsWith(word)) + 1) || undefined;

const labelNumbers = (numbers, hasMonthName, order) => {
  const isYearFirst = numbers[0] > 999;
  if (hasMonthName) return isYearFirst ? ['year', 'day'] : ['day', 'year'];
  if (isYearFirst) return ['year', 'month', 'day'];
  return order === 'dayFirst' || numbers.length === 1
    ? ['day', 'month', 'year']
    : ['month', 'day', 'year'];
};

/** Those of `{ weekday, day, month, year }` that `text` states, or null if it is not a date. */
const parseDateParts = (text, language, order) => {
  const dateText = SERIAL_NUMBER_PATTERN.test(text)
    ? addDays(SERIAL_NUMBER_EPOCH, Number(text))
    : text.replace(MIDNIGHT_SUFFIX_PATTERN, '');
  if (TIME_RANGE_PATTERN.test(dateText)) return null;

  const tokens =
    splitWords(dateText)
      .join(' ')
      .match(/\d+|[^\d ]+/g) ?? [];
  const numbers = tokens.filter(token => /\d/.test(token)).map(Number);
  const words = tokens.filter(token => /\D/.test(token) && !FILLER_WORDS.includes(token));
  const weekday = findNameNumber(NAMES[language].weekdays, words[0]);
  // In Spanish, "mar" is Tuesday before the day's number and March after it.
  const hasWeekday = Boolean(weekday) && (tokens[0] === words[0] || words[0] !== 'mar');
  const [monthName, ...otherWords] = hasWeekday ? words.slice(1) : words;
  const month = findNameNumber(NAMES[language].months, monthName);
  const labels = labelNumbers(numbers, Boolean(month), order);
  if ((monthName && !month) || otherWords.length > 0 || numbers.length > labels.length) return null;

  const parts = { weekday: hasWeekday ? weekday : undefined, month };
  for (const [index, number] of numbers.entries()) parts[labels[index]] = number;
  const isWeekdayOnly = hasWeekday && tokens.length === 1;
  return isWeekdayOnly || (parts.day <= 31 && !numbers.includes(0)) ? parts : null;
};

export const isDateLike = text =>
  LANGUAGES.some(language => DATE_ORDERS.some(order => parseDateParts(text, language, order)));

const matchesParts = (date, { weekday, day }) =>
  (!day || Number(date.slice(8)) === day) && (!weekday || getWeekday(date) === weekday);

/** The dates that `parts` can mean. Without a four-digit year, those near `today`. */
const listCandidates = (parts, today) => {
  if (!parts) return [];
  const { year, month, day } = parts;
  if (!month) {
    const nearDates = listDates(addDays(today, -DAYS_PER_YEAR), addDays(today, DAYS_PER_YEAR));
    return nearDates.filter(date => matchesParts(date, parts));
  }
  const nearYears = [-1, 0, 1].map(offset => Number(today.slice(0, 4)) + offset);
  const years = year > 99 ? [year] : nearYears.filter(each => !year || each % 100 === year);
  return years
    .map(each => [each, month, day].map(number => String(number).padStart(2, '0')).join('-'))
    .filter(date => isDate(date) && matchesParts(date, parts));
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

const askForDate = (cell, candidates, { today, review }) => {
  const [past, upcoming] = partition(candidates, date => date <= addDays(today, -7));
  return review.askQuestion('date', cell, { options: [...upcoming, ...past.reverse()] });
};

const findFollowingDate = (candidates, parts, previousDate) => {
  if (!previousDate || parts?.year) return candidates[0];
  const [minDays, maxDays] = parts?.month ? [-DAYS_PER_YEAR / 2, DAYS_PER_YEAR / 2] : [1, 7];
  return candidates.find(
    date => date >= addDays(previousDate, minDays) && date <= addDays(previousDate, maxDays)
  );
};

/**
 * Reads all of a file's date cells together, and returns a Map from cell to date. The first date
 * that lacks its year or month is asked about, and later ones follow from it. A date without a
 * month is valid only when `isSequence` is true, as along the top of a grid.
 */
export const readDates = (cells, { isSequence, today, review }) => {
  const texts = uniq(cells.map(cell => cell.text));
  const language = maxBy(
    LANGUAGES,
    each => texts.filter(text => parseDateParts(text, each, 'dayFirst')).length
  );
  const order = resolveDateOrder(cells, { language, today, review });
  const datesByCell = new Map();
  if (!order) return datesByCell;

  let previousDate = null;
  for (const cell of cells) {
    const parts = parseDateParts(cell.text, language, order);
    const candidates = parts?.month || isSequence ? listCandidates(parts, today) : [];
    const isAmbiguous = !previousDate && candidates.length > 1;
    const date = isAmbiguous
      ? askForDate(cell, candidates, { today, review })
      : findFollowingDate(candidates, parts, previousDate);
    if (isAmbiguous && !date) break;
    if (date) datesByCell.set(cell, date);
    else review.reportProblem(cell.text ? 'invalid_date' : 'missing_date', cell);
    previousDate = date ?? previousDate;
  }
  return datesByCell;
};
