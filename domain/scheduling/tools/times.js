const MINUTES_PER_DAY = 24 * 60;
const NOON_MINUTES = 12 * 60;
const TIME_WORDS = { noon: '12pm', midday: '12pm', midnight: '12am' };
const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?)?(?:([ap])\.?m?\.?|h|hrs)?$/;
// A spreadsheet stores a time as a fraction of a day.
const DAY_FRACTION_PATTERN = /^0[.,](\d|\d{3,}|25|75)$/;

const formatMinutes = minutes =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

/** `notation` is "12h", "24h", or "either" for a time such as 7:30. Null if it is not a time. */
const parseTime = text => {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  if (DAY_FRACTION_PATTERN.test(compactText)) {
    const minutes = Math.round(Number(compactText.replace(',', '.')) * MINUTES_PER_DAY);
    return { minutes, notation: '24h' };
  }
  const match = TIME_PATTERN.exec(TIME_WORDS[compactText] ?? compactText);
  if (!match) return null;

  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minutes = hour * 60 + Number(minuteText);
  if (minutes > MINUTES_PER_DAY || (meridiem && hour > 12)) return null;
  if (meridiem) {
    const offset = meridiem === 'p' ? NOON_MINUTES : 0;
    return { minutes: (minutes % NOON_MINUTES) + offset, notation: '12h' };
  }
  return { minutes, notation: hour > 12 || hourText.startsWith('0') ? '24h' : 'either' };
};

export const isTimeLike = text => parseTime(text) !== null;

/** Splits "7am - 3pm" into its two times. Null if `text` is not a range. */
export const splitTimeRange = text => {
  const parts = text.replace(/\s*\(?\+1\)?$/, '').split(/\s*(?:[-–—]|\bto\b| a (?=\d))\s*/i);
  return parts.length === 2 && parts.every(isTimeLike) ? parts : null;
};

/**
 * Every `{ startTime, endTime }` of at most `maxMinutes` that two times can mean. "7" to "3" has
 * two readings; "07:00" to "15:00" and "7" to "3pm" have one.
 */
export const listTimeReadings = (startText, endText, maxMinutes) => {
  const times = [startText, endText].map(parseTime);
  const is24Hour =
    times.some(({ notation }) => notation === '24h') ||
    [startText, endText].every(text => /^\d\d:?\d\d(:00)?$/.test(text));
  const [starts, ends] = times.map(({ minutes, notation }) =>
    is24Hour || notation === '12h' ? [minutes] : [minutes, minutes + NOON_MINUTES]
  );
  const readings = starts.flatMap(start => ends.map(end => ({ start, end })));
  const isPlausible = ({ start, end }) => {
    const minutes = (end - start + 2 * MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return minutes > 0 && minutes <= maxMinutes;
  };
  // The length of an explicit range is checked later, in elapsed time.
  return (readings.length === 1 ? readings : readings.filter(isPlausible)).map(
    ({ start, end }) => ({
      startTime: formatMinutes(start),
      endTime: formatMinutes(end),
    })
  );
};
