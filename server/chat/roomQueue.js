import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import noop from 'lodash/noop.js';

const MAX_BATCH_SIZE = 500;

/** Runs this process's tasks for one room one at a time, in the order of their arrival. */
export const createRoomQueue = () => {
  const tailsByRoomId = new Map();

  const enqueueTask = (roomId, task) => {
    const result = (tailsByRoomId.get(roomId) ?? Promise.resolve()).then(task);
    const tail = result.catch(noop).then(() => {
      if (tailsByRoomId.get(roomId) === tail) tailsByRoomId.delete(roomId);
    });
    tailsByRoomId.set(roomId, tail);
    return result;
  };

  /**
   * Returns `addItem(roomId, item)`. The items that are added while the room is busy share one
   * call of `processBatch(roomId, items)`, and `addItem` resolves to that call's result.
   */
  const createBatcher = processBatch => {
    const openBatches = new Map();

    const openBatch = roomId => {
      const items = [];
      const result = enqueueTask(roomId, async () => {
        // Frames that have already arrived join, and the previous batch's callers finish first.
        await yieldToEventLoop();
        if (openBatches.get(roomId)?.items === items) openBatches.delete(roomId);
        return processBatch(roomId, items);
      });
      openBatches.set(roomId, { items, result });
      return { items, result };
    };

    return (roomId, item) => {
      const { items, result } = openBatches.get(roomId) ?? openBatch(roomId);
      items.push(item);
      if (items.length === MAX_BATCH_SIZE) openBatches.delete(roomId);
      return result;
    };
  };

  return { enqueueTask, createBatcher, waitUntilIdle: () => Promise.all(tailsByRoomId.values()) };
};
