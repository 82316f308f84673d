import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isUpcomingDose } from '../../../../domain/care/medication/index.js';
import { addDays, getLocalDate, getWeekStart } from '../../../../domain/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectNow, selectTimezone, selectUsersById } from '../../../selectors/index.js';
import { joinDetails } from '../../../utilities/index.js';

const STATE_TONES = {
  due: 'accent',
  upcoming: 'neutral',
  given: 'good',
  late: 'good',
  refused: 'caution',
  held: 'caution',
  missed: 'danger',
  away: 'neutral',
  withdrawn: 'neutral',
};

/** The wording that the medication screens share. */
export const useMarText = () => {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDuration, formatTime } = useFormats();
  const usersById = useSelector(selectUsersById);
  const now = useSelector(selectNow);
  const timezone = useSelector(selectTimezone);
  const today = getLocalDate(now, timezone);

  const describeDays = ({ times, weekdays, intervalDays }) => {
    if (times.length === 0) return t('orders.frequency.prn');
    if (intervalDays) return t('orders.everyDays', { days: intervalDays });
    const names = weekdays?.map(weekday => formatDate(getWeekStart(today, weekday), 'weekday'));
    return names?.join(', ') ?? t('orders.frequency.daily');
  };

  return {
    getUserName: userId => usersById[userId]?.name ?? t('mar.colleague'),

    describeInstant: instant => {
      const dayKeys = { [today]: 'common.today', [addDays(today, -1)]: 'common.yesterday' };
      const key = dayKeys[getLocalDate(instant, timezone)];
      return key ? joinDetails(t(key), formatTime(instant)) : formatDateTime(instant);
    },

    describeSchedule: terms =>
      joinDetails(
        describeDays(terms),
        terms.times.join(', '),
        terms.minIntervalMinutes &&
          t('orders.minIntervalText', { interval: formatDuration(terms.minIntervalMinutes) }),
        terms.maxDosesPerDay && t('orders.maxDosesText', { maximum: terms.maxDosesPerDay }),
        terms.startDate > today && t('orders.startsOn', { date: formatDate(terms.startDate) }),
        terms.endDate && t('orders.endsOn', { date: formatDate(terms.endDate) })
      ),

    describeMatches: (matches, drug) =>
      matches.map(({ allergy, kind }) => t(`mar.allergy.${kind}`, { allergy, drug })).join('\n'),

    getDoseTag: dose => {
      const refinedState = (dose.isLate && 'late') || (isUpcomingDose(dose, now) && 'upcoming');
      const state = refinedState || dose.result;
      return { label: t(`mar.state.${state}`), tone: STATE_TONES[state] };
    },
  };
};
