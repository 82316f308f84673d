import { Logger, parseCronItems, run } from 'graphile-worker';

const CONCURRENCY = 3;

/** Runs queued jobs, and `schedules` of `{ task, match }`, where `match` is a cron pattern. */
export const startJobRunner = ({ settings, log, runTask, taskNames, schedules }) =>
  run({
    connectionString: settings.DATABASE_URL,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY + 1,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
    taskList: Object.fromEntries(taskNames.map(name => [name, payload => runTask(name, payload)])),
    parsedCronItems: parseCronItems(schedules),
  });
