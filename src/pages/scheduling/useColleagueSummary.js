import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectConcurrentShifts } from '../../selectors/scheduling/index.js';
import { useShiftFormats } from './useShiftFormats.js';

const NAMED_COUNT = 2;

/** Who else works during `shift`, as in "With Ines, Tomas and 2 more". */
export const useColleagueSummary = shift => {
  const { t } = useTranslation();
  const { getFirstName } = useShiftFormats();
  const shifts = useSelector(state => selectConcurrentShifts(state, shift));
  const userIds = uniq(shifts.map(({ assigneeId }) => assigneeId));
  const [first, second] = userIds.slice(0, NAMED_COUNT).map(getFirstName);

  if (userIds.length === 0) return t('scheduling.with.nobody');
  if (userIds.length === 1) return t('scheduling.with.one', { first });
  if (userIds.length === NAMED_COUNT) return t('scheduling.with.two', { first, second });
  return t('scheduling.with.more', { first, second, others: userIds.length - NAMED_COUNT });
};
