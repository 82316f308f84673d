import noop from 'lodash/noop.js';

let previousTask = Promise.resolve();

/** Runs parsers and fill workers one at a time, so that they use at most one core. */
export const runHeavyTask = task => {
  const result = previousTask.then(task);
  previousTask = result.then(noop, noop);
  return result;
};
