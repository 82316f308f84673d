import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../domain/index.js';
import { signIn } from '../../../src/actions/index.js';
import { TimesheetDetail } from '../../../src/pages/attendance/TimesheetDetail.js';
import { CarePlansTile } from '../../../src/pages/care/index.js';
import { DosesDueTile, MarTab } from '../../../src/pages/care/medication/index.js';
import { CarePlanTab } from '../../../src/pages/care/plans/CarePlanTab.js';
import { LowStockTile } from '../../../src/pages/supplies/index.js';
import { createMemoryServer, startApp, waitUntil } from '../support/app.js';
import { renderWidget } from '../support/render.js';

const RESIDENT = { id: 'resident', status: 'active', awayPeriods: [] };
const TIMESHEET = { start: '2027-10-03T23:00:00.000Z', end: '2027-10-17T23:00:00.000Z' };

/** Renders `element` for a nurse whose first pull of `resource` failed. */
const renderWithoutTable = async (resource, element) => {
  const server = createMemoryServer();
  const request = async (accountId, call) => {
    if (call.path === `/${resource}`) throw new ApiError(503, 'unavailable', 'Simulated outage');
    return server.api.request(accountId, call);
  };
  const app = await startApp({ api: { ...server.api, request } });
  const { email } = server.addUser('nurse');
  await app.dispatch(signIn({ serverUrl: 'https://wardlark.example.org', email }));
  await waitUntil(() => app.getState().runtime.pullStatus === 'failed');
  app.stop();
  renderWidget(<NavigationContainer>{element}</NavigationContainer>, app);
};

test.each([
  ['mar-entries', 'Doses due', DosesDueTile],
  ['care-plans', 'Care plans', CarePlansTile],
  ['supply-items', 'Supplies low', LowStockTile],
])('without %s, the %s tile shows no count', async (resource, label, Tile) => {
  await renderWithoutTable(resource, <Tile />);
  expect(await screen.findByLabelText(`${label}: –`)).toBeOnTheScreen();
});

test.each([
  ['mar-entries', 'the MAR', <MarTab resident={RESIDENT} />],
  ['intervention-logs', 'a care plan', <CarePlanTab resident={RESIDENT} />],
  ['time-entries', 'a timesheet', <TimesheetDetail timesheet={TIMESHEET} />],
])('without %s, %s offers a retry instead of a result', async (resource, pageName, element) => {
  await renderWithoutTable(resource, element);
  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});
