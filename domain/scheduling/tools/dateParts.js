import { addDays } from '../../index.js';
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
export const DATE_LANGUAGES = Object.keys(NAMES);
export const DATE_ORDERS = ['dayFirst', 'monthFirst'];
const FILLER_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'de', 'del'];
const SERIAL_NUMBER_PATTERN = /^[4-6]\d{4}$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const TIME_RANGE_PATTERN = /:|^[\d.]+ ?[-–] ?[\d.]+$/;
const MIDNIGHT_SUFFIX_PATTERN = /[ T]0?0:00(:00)?$/;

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
export const parseDateParts = (text, language, order) => {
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
  DATE_LANGUAGES.some(language => DATE_ORDERS.some(order => parseDateParts(text, language, order)));
