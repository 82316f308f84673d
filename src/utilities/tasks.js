import noop from 'lodash/noop.js';

/** Returns `runExclusive(task)`, which starts each task after the previous one has settled. */
export const createMutex = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
};

/** Wraps `task` so that runs never overlap. Calls made during a run share one further run. */
export const coalesceCalls = task => {
  const runExclusive = createMutex();
  let nextRun = null;
  return () => {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
};
