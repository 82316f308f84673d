import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import noop from 'lodash/noop.js';

import { addMinutes } from '../../../domain/index.js';
import { queueJobs, startJobRunner } from '../../../server/jobs/index.js';
import { startTestServer, waitUntil } from '../../support/server.js';
import { startDatabaseRelay, startHalfOpenRelay } from './support.js';

const server = await startTestServer();
after(server.close);

const throwTaskError = () => {
  throw new Error('The task failed');
};

for (const [outcome, finishTask] of [
  ['succeeds', noop],
  ['fails', throwTaskError],
]) {
  test(`jobs resume after the database is lost just as one ${outcome}`, async context => {
    const relay = await startDatabaseRelay(server);
    const loggedErrors = [];
    const tasks = {
      [outcome]: () => {
        relay.disconnect();
        finishTask();
      },
      later: context.mock.fn(),
    };
    const runner = await startJobRunner({
      settings: { DATABASE_URL: relay.databaseUrl },
      log: { error: message => loggedErrors.push(message) },
      taskNames: Object.keys(tasks),
      schedules: [],
      runTask: name => tasks[name](),
    });
    context.after(() => runner.stop().then(relay.close));

    await queueJobs(server, outcome, [{}]);
    await waitUntil(() => /Failed to (complete|fail) jobs/.test(loggedErrors));
    relay.reconnect();
    await queueJobs(server, 'later', [{}]);
    assert.equal(await waitUntil(() => tasks.later.mock.callCount()), 1);
  });
}

test('a connection that PostgreSQL ends after the runner stopped is logged, not thrown', async () => {
  const relay = await startHalfOpenRelay(server);
  const loggedErrors = [];
  const runner = await startJobRunner({
    settings: { DATABASE_URL: relay.databaseUrl },
    log: { error: message => loggedErrors.push(message) },
    taskNames: ['unused'],
    schedules: [],
    runTask: noop,
  });
  await runner.stop();

  await server.db.raw(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'half-open'`);
  await relay.close();

  assert.match(await waitUntil(() => loggedErrors[0]), /terminating connection/);
});

test('two runners run a timed job once each minute', { timeout: 60_000 }, async context => {
  const minutes = ['2020-01-01T00:01:00.000Z', '2020-01-01T00:02:00.000Z'];
  // The clock always stands just before a minute, so that each runner's timer for it is short.
  const getTimeBefore = minute => Date.parse(minute) - 50;
  context.mock.timers.enable({ apis: ['Date'], now: getTimeBefore(minutes[0]) });
  const runMinutes = [];
  const options = {
    settings: server.settings,
    log: server.app.log,
    taskNames: ['recordMinute'],
    schedules: [{ task: 'recordMinute', match: '* * * * *' }],
    runTask: (name, { _cron: cron }) => {
      runMinutes.push(cron.ts);
    },
  };
  const runners = await Promise.all([options, options].map(startJobRunner));
  context.after(() => Promise.all(runners.map(runner => runner.stop())));

  for (const minute of minutes) {
    context.mock.timers.setTime(getTimeBefore(addMinutes(minute, 1)));
    await waitUntil(() => runMinutes.includes(minute));
  }
  assert.deepEqual(runMinutes, minutes);
});
