import uniq from 'lodash/uniq.js';
import { useSelector } from 'react-redux';

import { MAX_IDS_PER_QUERY } from '../../../domain/index.js';
import { useRecordQuery } from '../../hooks/index.js';
import { selectResidentsById } from '../../selectors/care/index.js';

/** Fetches those of `residentIds` that are outside the working set of active residents. */
export const useDischargedResidents = residentIds => {
  const residentsById = useSelector(selectResidentsById);
  const ids = uniq(residentIds).filter(id => residentsById[id]?.status !== 'active');
  const query = ids.length > MAX_IDS_PER_QUERY ? { status: 'discharged' } : { ids: ids.join() };
  return useRecordQuery('residents', ids.length > 0 ? query : null);
};
