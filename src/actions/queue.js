import { queueItemAdded, queueItemRemoved, queueItemSaved, queueSlice } from '../reducers/index.js';
import {
  readClock,
  selectAccountId,
  selectSignedInUser,
  selectQueueItems,
  selectServerUrl,
} from '../selectors/index.js';

/**
 * Queues a POST, and resolves once it is on the phone's storage. `item` has:
 * - `resource`: the table that receives the response.
 * - `path`, `body`: the request. `body.id` is the uuid that makes a resend harmless.
 * - `dependencyKey`: a refused item holds back its author's later items with the same key.
 * - `label`: `{ key, values }` for the item's description in the sync sheet.
 */
export const enqueueWork =
  item =>
  async (dispatch, getState, { flushStorage }) => {
    const state = getState();
    const { id } = item.body;
    const isDuplicate = selectQueueItems(state).some(queued => queued.id === id);
    if (!isDuplicate) {
      const author = selectSignedInUser(state);
      dispatch(
        queueItemAdded({
          ...item,
          id,
          accountId: selectAccountId(state),
          serverUrl: selectServerUrl(state),
          facilityId: author.facilityId,
          userId: author.id,
          queuedAt: readClock(state),
        })
      );
    }
    try {
      await flushStorage(queueSlice.name);
    } catch (error) {
      if (!isDuplicate) dispatch(queueItemRemoved(id));
      throw error;
    }
    dispatch(queueItemSaved());
  };
