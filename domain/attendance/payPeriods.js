import moment from 'moment';

import { addDays, countDaysBetween } from '../index.js';

const DAYS_PER_PERIOD = { weekly: 7, biweekly: 14 };

// In a month that lacks the anchor's day, the period starts on the last day.
const addMonths = (date, monthCount) =>
  moment.utc(date).add(monthCount, 'months').format('YYYY-MM-DD');

const getMonthlyPeriod = (anchor, date) => {
  const monthCount = moment.utc(date.slice(0, 7)).diff(moment.utc(anchor.slice(0, 7)), 'months');
  const index = addMonths(anchor, monthCount) <= date ? monthCount : monthCount - 1;
  return { from: addMonths(anchor, index), to: addDays(addMonths(anchor, index + 1), -1) };
};

/** The dates `{ from, to }`, both included, of the facility's pay period that contains `date`. */
export const getPayPeriod = ({ payPeriod, payPeriodAnchor }, date) => {
  if (payPeriod === 'monthly') return getMonthlyPeriod(payPeriodAnchor, date);
  const dayCount = DAYS_PER_PERIOD[payPeriod];
  const index = Math.floor(countDaysBetween(payPeriodAnchor, date) / dayCount);
  const from = addDays(payPeriodAnchor, index * dayCount);
  return { from, to: addDays(from, dayCount - 1) };
};
