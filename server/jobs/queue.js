import { addMinutes } from '../../domain/index.js';

/** Queues one job per payload in the caller's transaction. A job that throws is retried. */
export const queueJobs = ({ db }, taskName, payloads) =>
  db.raw('select graphile_worker.add_job(?, payload) from json_array_elements(?) as payload', [
    taskName,
    JSON.stringify(payloads),
  ]);

// Longer than any job runs. Graphile Worker alone would wait four hours.
const ABANDONED_AFTER_MINUTES = 15;

const UNLOCK_ABANDONED_JOBS = `
  select graphile_worker.force_unlock_workers(
    array(select locked_by from graphile_worker.jobs where locked_at < ?)
  )`;

/** Returns to the queue the jobs that a killed process was running. */
export const jobMaintenance = {
  schedules: [{ task: 'unlockAbandonedJobs', match: '*/5 * * * *' }],
  tasks: {
    unlockAbandonedJobs: async ({ db, now }) => {
      await db.raw(UNLOCK_ABANDONED_JOBS, [addMinutes(now, -ABANDONED_AFTER_MINUTES)]);
    },
  },
};
