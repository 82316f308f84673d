import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  getLocalDate,
  getLocalTime,
  isExistingWallTime,
  resolveWallTime,
} from '../../../domain/index.js';
import { selectTimezone } from '../../selectors/index.js';

/** Converts between an instant and a form's `date` and `time` fields, in the facility's zone. */
export const useWallTime = () => {
  const { t } = useTranslation();
  const timezone = useSelector(selectTimezone);
  return {
    splitInstant: instant => ({
      date: getLocalDate(instant, timezone),
      time: getLocalTime(instant, timezone),
    }),
    joinInstant: ({ date, time }) => resolveWallTime(date, time, timezone),
    validateWallTime: ({ date, time }) => ({
      time: !isExistingWallTime(date, time, timezone) && t('care.skippedTime'),
    }),
  };
};
