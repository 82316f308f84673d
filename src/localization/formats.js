import memoize from 'lodash/memoize.js';
import moment from 'moment';
import 'moment/locale/es.js';

import { getLocalDate, getLocalTime } from '../../domain/index.js';
import { i18n } from './i18n.js';

// Loading a locale also makes it moment's default.
moment.locale('en');

const createFormats = (language, timezone) => {
  const t = i18n.getFixedT(language);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  /** `style` names a `dateFormat.*` string: short, long, full, birth, dayMonth, weekday... */
  const formatDate = memoize(
    (date, style = 'short') =>
      moment
        .utc(Date.parse(date))
        .locale(language)
        .format(t(`dateFormat.${style}`)),
    (date, style) => `${date} ${style}`
  );

  const formatTime = instant => getLocalTime(instant, timezone);

  const formatInstantDate = (instant, style) => formatDate(getLocalDate(instant, timezone), style);

  const formatDateTime = instant => `${formatInstantDate(instant)} · ${formatTime(instant)}`;

  return {
    formatDate,
    formatTime,
    formatInstantDate,
    formatDateTime,
    formatNumber: number => numberFormat.format(number),
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,

    formatDateRange: (from, to) => {
      if (from === to) return formatDate(from, 'dayMonth');
      const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
      return `${formatDate(from, isSameMonth ? 'day' : 'dayMonth')} – ${formatDate(to, 'dayMonth')}`;
    },

    formatDuration: totalMinutes => {
      const [hours, minutes] = [Math.floor(totalMinutes / 60), Math.floor(totalMinutes % 60)];
      if (hours === 0) return t('duration.minutes', { minutes });
      return t(minutes === 0 ? 'duration.hours' : 'duration.hoursMinutes', { hours, minutes });
    },

    /** Translates `errors.<code>` with the error's `details`. `details.at` is an instant. */
    formatError: ({ code, details }) =>
      t([`errors.${code}`, 'errors.unknown'], {
        replace: { ...details, at: details?.at && formatDateTime(details.at) },
      }),
  };
};

/** The formatting functions for a language and the facility's time zone. */
export const getFormats = memoize(createFormats, (language, timezone) => `${language} ${timezone}`);
