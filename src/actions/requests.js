import { ApiError } from '../../domain/index.js';
import { recordsWritten } from '../reducers/index.js';
import { selectAccountId } from '../selectors/index.js';
import { generateId } from '../utilities/index.js';

/** Holds what was fetched for the signed-in person. Sign-out removes it. */
export const DOWNLOADS_DIRECTORY = 'downloads';

// A response that arrives after sign-out must not reach the next person's store.
const callAsCurrentUser =
  call =>
  async (dispatch, getState, { api }) => {
    const accountId = selectAccountId(getState());
    const result = await call(api, accountId);
    if (selectAccountId(getState()) !== accountId) {
      throw new ApiError(401, 'unauthorized', 'The account signed out during the request');
    }
    return result;
  };

/** Sends `{ method, path, query, body }` and resolves to the response body. */
export const sendRequest = request =>
  callAsCurrentUser((api, accountId) => api.request(accountId, request));

export const uploadFile = request =>
  callAsCurrentUser((api, accountId) => api.upload(accountId, request));

export const downloadFile = request =>
  callAsCurrentUser((api, accountId) => api.download(accountId, request));

/** Downloads a generated document and opens it in the system's viewer. `name` is plain ASCII. */
export const openDocument =
  ({ path, query, name, mime }) =>
  async (dispatch, getState, { device }) => {
    const filePath = `${DOWNLOADS_DIRECTORY}/documents/${generateId()}/${name}`;
    await dispatch(downloadFile({ path, query, filePath }));
    await device.files.open({ path: filePath, name, mime });
  };

/** Resolves to the items of every page of a list. */
export const fetchAllPages = (path, query) => async dispatch => {
  const pages = [];
  let cursor;
  do {
    const page = await dispatch(sendRequest({ path, query: { ...query, cursor } }));
    pages.push(page.items);
    cursor = page.next;
  } while (cursor);
  return pages.flat();
};

/** Stores a write's record, and the other changed records that it lists under `related`. */
export const storeResponse =
  (resource, { related = {}, ...record }) =>
  dispatch => {
    dispatch(recordsWritten({ resource, records: [record] }));
    for (const [relatedResource, records] of Object.entries(related)) {
      dispatch(recordsWritten({ resource: relatedResource, records }));
    }
    return record;
  };

/** Sends a write that answers with a record of `resource`, and stores that record. */
export const writeRecord = (resource, request) => async dispatch =>
  dispatch(storeResponse(resource, await dispatch(sendRequest({ method: 'POST', ...request }))));

export const addRecord = (resource, body) => writeRecord(resource, { path: `/${resource}`, body });

export const updateRecord = (resource, id, body) =>
  writeRecord(resource, { method: 'PATCH', path: `/${resource}/${id}`, body });

export const runRecordAction = (resource, id, action, body = {}) =>
  writeRecord(resource, { path: `/${resource}/${id}/${action}`, body });

export const removeRecord = (resource, id) => async dispatch => {
  await dispatch(sendRequest({ method: 'DELETE', path: `/${resource}/${id}` }));
  dispatch(recordsWritten({ resource, removedIds: [id] }));
};
