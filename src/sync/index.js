import { chatProcesses } from './chat/index.js';
import { startLanguage } from './language.js';
import { startClock, startLifecycle } from './lifecycle.js';
import { startPulls } from './pulls.js';
import { startQueue } from './queue.js';
import { startReminders } from './reminders.js';
import { createResourceFetchers } from './resourceFetcher.js';
import { startSickReportNotifications } from './sickReports.js';
import { startSocket } from './socket.js';
import { startTokenCleanup } from './tokenCleanup.js';

const PROCESSES = [
  startClock,
  startLanguage,
  startLifecycle,
  startSocket,
  startPulls,
  startQueue,
  startReminders,
  startSickReportNotifications,
  startTokenCleanup,
  ...chatProcesses,
];

/**
 * Starts the work that outlives a page, and returns a function that stops it. Each process gets
 * `{ dispatch, getState, listen, api, device, flushStorage, fetchers }` and may return a cleanup.
 */
export const startSync = context => {
  const fetchers = createResourceFetchers(context);
  const cleanups = PROCESSES.map(startProcess => startProcess({ ...context, fetchers }));
  return () => cleanups.forEach(cleanup => cleanup?.());
};
