import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, parseCronItems, run } from 'graphile-worker';
import noop from 'lodash/noop.js';

const CONCURRENCY = 3;
const RESTART_DELAY_MS = 2000;

/** Runs queued jobs, and `schedules` of `{ task, match }`, where `match` is a cron pattern. */
export const startJobRunner = async ({ settings, log, runTask, taskNames, schedules }) => {
  const startRunner = () =>
    run({
      connectionString: settings.DATABASE_URL,
      concurrency: CONCURRENCY,
      maxPoolSize: CONCURRENCY + 1,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => {
        if (level === 'error') log.error(message);
      }),
      taskList: Object.fromEntries(
        taskNames.map(name => [name, payload => runTask(name, payload)])
      ),
      parsedCronItems: parseCronItems(schedules),
    });

  let runner = await startRunner();
  let isStopping = false;

  // Graphile Worker stops itself when the database is unreachable for a while.
  const restartOnExit = async () => {
    await runner?.promise.catch(noop);
    runner = null;
    if (isStopping) return;
    await sleep(RESTART_DELAY_MS);
    runner = await startRunner().catch(error =>
      log.error({ err: error }, 'Job runner did not start')
    );
    if (isStopping) await runner?.stop();
    else restartOnExit();
  };
  restartOnExit();

  return {
    stop: async () => {
      isStopping = true;
      await runner?.stop();
    },
  };
};
