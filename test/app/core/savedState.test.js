import {
  selectFacility,
  selectOwnQueueItems,
  selectRecords,
  selectSignedInUser,
} from '../../../src/selectors/index.js';
import { selectDraft, selectUnsentMessages } from '../../../src/selectors/chat/index.js';
import VERSION_1 from '../../fixtures/saved-state-1.json';
import { startOnSavedState } from '../support/savedState.js';

const TABLE_PREFIX = 'records.';
const RESOURCES = Object.keys(VERSION_1)
  .filter(key => key.startsWith(TABLE_PREFIX))
  .map(key => key.slice(TABLE_PREFIX.length));

const restoreState = async () => (await startOnSavedState(VERSION_1)).getState();

test('version 1 restores the sign-in', async () => {
  const state = await restoreState();
  expect([selectSignedInUser(state).name, selectFacility(state).name]).toEqual([
    'Amara Okoye',
    'Larkfield House',
  ]);
});

test('version 1 restores the queued dose and punch', async () => {
  expect(selectOwnQueueItems(await restoreState())).toMatchObject([
    { path: '/mar-entries', body: { result: 'given', date: '2027-01-07', time: '08:00' } },
    { path: '/time-entries/clock-out' },
  ]);
});

test('version 1 restores the unsent message and the draft', async () => {
  const state = await restoreState();
  const [message] = selectUnsentMessages(state);
  expect([message.body, selectDraft(state, message.roomId).text]).toEqual([
    'Written offline',
    'A draft',
  ]);
});

test('version 1 restores every table', async () => {
  const state = await restoreState();
  for (const resource of RESOURCES) {
    expect(selectRecords(state, resource)).toEqual(VERSION_1[TABLE_PREFIX + resource].entities);
  }
});
