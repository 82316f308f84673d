/** Queues one job per payload in the caller's transaction. A job that throws is retried. */
export const queueJobs = ({ db }, taskName, payloads) =>
  db.raw('select graphile_worker.add_job(?, payload) from json_array_elements(?) as payload', [
    taskName,
    JSON.stringify(payloads),
  ]);
