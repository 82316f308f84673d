import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, parseCronItems, run } from 'graphile-worker';
import noop from 'lodash/noop.js';

import { createWorkerPool } from '../database/index.js';

const CONCURRENCY = 3;
const RESTART_DELAY_MS = 2000;

const startWorkers = async (pgPool, { log, runTask, taskNames, schedules }) => {
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
    taskList: Object.fromEntries(taskNames.map(name => [name, payload => runTask(name, payload)])),
    parsedCronItems: parseCronItems(schedules),
  });
  // After that failure the workers take no more jobs, but their shutdown may never finish.
  const failed = once(runner.events, 'pool:fatalError');
  return {
    exited: Promise.race([runner.promise, failed]).catch(noop),
    stop: () => Promise.race([runner.stop(), failed]).catch(noop),
  };
};

/**
 * Runs queued jobs, and `schedules` of `{ task, match }`, where `match` is a cron pattern.
 * Graphile Worker stops itself when the database is unreachable, so this starts it again.
 */
export const startJobRunner = async options => {
  const pgPool = createWorkerPool({
    connectionString: options.settings.DATABASE_URL,
    // One connection listens for new jobs.
    maxConnections: CONCURRENCY + 1,
    onIdleError: error => options.log.error(`Job runner connection failed: ${error.message}`),
  });
  let workers = await startWorkers(pgPool, options);
  let isStopping = false;

  const restartOnExit = async () => {
    await workers?.exited;
    if (isStopping) return;
    await workers?.stop();
    await sleep(RESTART_DELAY_MS);
    if (isStopping) return;
    workers = await startWorkers(pgPool, options).catch(error => {
      options.log.error({ err: error }, 'Job runner did not start');
    });
    if (isStopping) await workers?.stop();
    else restartOnExit();
  };
  restartOnExit();

  return {
    stop: async () => {
      isStopping = true;
      await workers?.stop();
      await pgPool.end();
    },
  };
};
