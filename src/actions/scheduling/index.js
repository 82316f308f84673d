import { recordsWritten } from '../../reducers/index.js';
import { sendRequest, updateRecord } from '../requests.js';

/** Sends a bulk write that answers with `shifts`, stores them and resolves to their count. */
export const writeShifts = (path, body) => async dispatch => {
  const { shifts } = await dispatch(sendRequest({ method: 'POST', path, body }));
  dispatch(recordsWritten({ resource: 'shifts', records: shifts }));
  return shifts.length;
};

export const editShift = ({ id, version }, fields) =>
  updateRecord('shifts', id, { ...fields, version });

const removeRecords = (resource, request) => async dispatch => {
  const { ids } = await dispatch(sendRequest(request));
  dispatch(recordsWritten({ resource, removedIds: ids }));
  return ids.length;
};

export const deleteBatch = batchId =>
  removeRecords('shifts', { method: 'DELETE', path: `/shift-batches/${batchId}` });

export const dismissNotices = ids =>
  removeRecords('schedule-notices', {
    method: 'POST',
    path: '/schedule-notices/dismiss',
    body: { ids },
  });
