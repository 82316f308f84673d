import differenceBy from 'lodash/differenceBy.js';
import noop from 'lodash/noop.js';

import { getCachePath, OUTBOX_DIRECTORY } from '../../actions/chat/index.js';
import {
  appStarted,
  getLastSeq,
  mediaCached,
  outboxItemRemoved,
  outboxSlice,
} from '../../reducers/index.js';
import {
  selectMessages,
  selectOutboxFiles,
  selectOutboxItems,
  selectRoom,
} from '../../selectors/chat/index.js';
import { selectAccountId, selectHasUnreadableState } from '../../selectors/index.js';

const isRoomVisible = (state, { accountId, roomId }) =>
  accountId === selectAccountId(state) && Boolean(selectRoom(state, roomId));

// An ack can precede its message. Removing the item then would make its bubble disappear briefly.
const findFinishedItem = state =>
  selectOutboxItems(state).find(
    item =>
      item.ack &&
      (!isRoomVisible(state, item) ||
        getLastSeq(selectMessages(state, item.roomId)) >= item.ack.seq)
  );

/** Removes sent items and the files that nothing in the outbox refers to. */
export const startOutboxCleanup = ({ dispatch, getState, listen, device, flushStorage }) => {
  // The sender's copy goes to the cache, so that it plays or opens without a download.
  const removeFinishedItem = async () => {
    const item = findFinishedItem(getState());
    if (!item) return;
    dispatch(outboxItemRemoved(item.clientId));
    if (!item.file) return;
    // After a kill, a saved item must still find its file.
    await flushStorage(outboxSlice.name);
    // The server's copy of a photo differs: it is upright and has no location.
    if (isRoomVisible(getState(), item) && !item.mediaMime.startsWith('image/')) {
      await device.files.move(item.file.path, getCachePath({ ...item, id: item.ack.id }));
      dispatch(mediaCached());
    } else {
      await device.files.remove(item.file.path);
    }
  };

  // A kill during a recording or just after picking leaves such files.
  const removeOrphanedFiles = async () => {
    if (selectHasUnreadableState(getState())) return;
    const files = await device.files.list(OUTBOX_DIRECTORY);
    const orphanedFiles = differenceBy(files, selectOutboxFiles(getState()), 'path');
    await Promise.all(orphanedFiles.map(({ path }) => device.files.remove(path)));
  };

  // A file that cannot be moved or removed now is removed at the next start.
  listen({
    predicate: (action, state) => Boolean(findFinishedItem(state)),
    effect: () => removeFinishedItem().catch(noop),
  });
  listen({ actionCreator: appStarted, effect: () => removeOrphanedFiles().catch(noop) });
};
