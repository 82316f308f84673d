import { getWeekday } from '../../index.js';

const MIDDLE_OF_NIGHT = '03:00';

export const isNightShift = ({ startTime, endTime }) =>
  (endTime < startTime || startTime <= MIDDLE_OF_NIGHT) && endTime > MIDDLE_OF_NIGHT;

export const isWeekendShift = ({ date }) => getWeekday(date) >= 6;
