import { createAccountsArea } from './accounts/index.js';
import { createAttendanceArea } from './attendance/index.js';
import { createCareArea } from './care/index.js';
import { createMedicationArea } from './care/medication/index.js';
import { createChatArea } from './chat/index.js';
import { createHttpServer, registerErrorHandlers, registerRoutes } from './http/index.js';
import { jobMaintenance, startJobRunner } from './jobs/index.js';
import { createLiveHub, registerSocket } from './live/index.js';
import { mailTasks } from './mail/index.js';
import { createSchedulingArea } from './scheduling/index.js';
import { createRotaToolsArea } from './scheduling/tools/index.js';
import { createSuppliesArea } from './supplies/index.js';

const AREA_FACTORIES = [
  createSchedulingArea,
  createRotaToolsArea,
  createAttendanceArea,
  createCareArea,
  createMedicationArea,
  createSuppliesArea,
  createChatArea,
];

/** Builds the server from its parts. docs/architecture.md describes what an area returns. */
export const createApp = async ({ database, mailer, mediaStore, clock, settings }) => {
  const app = await createHttpServer({ clock, settings });
  const { log, jwt } = app;
  const live = await createLiveHub({ settings, log });
  const services = { database, mailer, mediaStore, clock, settings, live, log, jwt };

  const accounts = createAccountsArea();
  const areas = [accounts, ...AREA_FACTORIES.map(createArea => createArea(services))];
  const concatAreas = key => areas.flatMap(area => area[key] ?? []);
  const mergeAreas = key => Object.assign({}, ...areas.map(area => area[key]));

  // How an earlier area reaches the later ones, which it cannot import.
  const callHook = async (name, context, change) => {
    for (const area of areas) await area.hooks?.[name]?.(context, change);
  };
  const createContext = () => ({ ...services, callHook, db: database, now: clock.now() });
  const authenticate = token => accounts.authenticate(createContext(), token);

  const routes = concatAreas('routes');
  const socketEvents = concatAreas('socketEvents');
  const tasks = { ...mailTasks, ...jobMaintenance.tasks, ...mergeAreas('tasks') };
  const runTask = (name, payload) => tasks[name](createContext(), payload);

  registerErrorHandlers(app, mergeAreas('constraintErrors'));
  registerRoutes(app, { routes, authenticate, createContext });
  registerSocket(app, { socketEvents, authenticate, live });
  app.get('/health', { schema: { summary: 'Readiness check', security: [] } }, async () => {
    await database.raw('select 1');
    return { status: 'ok' };
  });
  app.decorate('wardlark', { routes, socketEvents, runTask, createContext });

  const jobRunner = await startJobRunner({
    settings,
    log,
    runTask,
    taskNames: Object.keys(tasks),
    schedules: [...jobMaintenance.schedules, ...concatAreas('schedules')],
  });
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    await callHook('onClose');
    await live.close();
  });
  return app;
};
