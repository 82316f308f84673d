import { useSelector } from 'react-redux';

import {
  evaluateDose,
  findScheduledDose,
  getCurrentTerms,
} from '../../../../domain/care/medication/index.js';
import { addDays } from '../../../../domain/index.js';
import { useRecord, useRecordQuery } from '../../../hooks/index.js';
import { selectNow, selectTimezone, selectToday } from '../../../selectors/index.js';
import { selectResidentEntries } from '../../../selectors/medication/index.js';

/**
 * Evaluates `openedDose` again as records and the clock change, and adds `orderEntries`. The
 * order and resident that it was opened with remain if they leave the working set.
 */
export const useLiveDose = openedDose => {
  const { id: doseId, date, time } = openedDose;
  const now = useSelector(selectNow);
  const timezone = useSelector(selectTimezone);
  const order = useRecord('med-orders', openedDose.order.id) ?? openedDose.order;
  const resident = useRecord('residents', order.residentId) ?? openedDose.resident;
  const orderEntries = useSelector(state => selectResidentEntries(state, resident.id)).filter(
    entry => entry.medOrderId === order.id
  );
  // A PRN dose can have a corrected entry on an earlier date.
  const mayHaveOlderEntries = date < addDays(useSelector(selectToday), -1) || order.prn;
  useRecordQuery('mar-entries', doseId && mayHaveOlderEntries ? { doseId } : null);

  const scheduledDose = time && findScheduledDose(order, date, time, timezone);
  const terms = doseId ? openedDose.terms : getCurrentTerms(order, now);
  const dose = scheduledDose ?? { ...openedDose, order, terms, missedAt: null };
  const entries = orderEntries.filter(entry => entry.doseId === doseId);
  return { ...evaluateDose(dose, { resident, entries, now }), orderEntries };
};
