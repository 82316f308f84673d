import { randomUUID } from 'node:crypto';

import { checkScreen, expect, test } from '../support/fixtures.js';
import { setUpSharedPhones } from '../support/sharedPhone.js';

let admin;
let clock;
let phone;
const signInAs = role =>
  setUpSharedPhones(async ({ server, openPhone }) => {
    const site = await server.createFacility();
    ({ admin } = site);
    ({ clock } = server);
    phone = await openPhone(await site.addUser(role));
  });

/** Opens the page of a new item with `openingStock`. */
const openItem = async (name, openingStock) => {
  const fields = { name, unit: 'boxes', reorderLevel: 10, openingStock };
  const { id: itemId } = await admin.post('/supply-items', fields);
  await phone.tap(/^Supplies low/);
  await phone.tap('All', 'tab');
  await phone.tap(new RegExp(`^${name}`));

  const use = { itemId, reason: 'use', at: clock.now() };
  return {
    getOnHand: async () => (await admin.get(`/supply-items/${itemId}`)).onHand,
    postColleagueUse: quantity =>
      admin.post('/supply-txns', { ...use, id: randomUUID(), delta: -quantity }),
  };
};

const logUse = async quantity => {
  await phone.tap('Log use');
  await phone.fill('Quantity used', String(quantity));
  await phone.tap('Save');
};

test.describe('as a manager', () => {
  signInAs('manager');

  test('a manager adds an item and receives a delivery', async () => {
    await phone.tap('Supplies low: 0');
    await phone.expectText('No supplies yet');
    await phone.tap('Add item');
    await phone.fill('Name', 'Gloves');
    await phone.fill('Unit', 'boxes');
    await phone.fill('Reorder level', '10');
    await phone.fill('Opening stock', '4');
    await checkScreen(phone, 'supplies-form');
    await phone.tap('Save');

    await phone.expectText('Low (1)');
    await checkScreen(phone, 'supplies-list');
    await phone.tap(/^Gloves/);
    await phone.tap('Receive');
    await phone.fill('Quantity received', '8');
    await phone.tap('Save');
    await phone.expectText('12 on hand');
  });

  test('a count during which stock moved asks for a recount', async () => {
    const { postColleagueUse, getOnHand } = await openItem('Swabs', 20);
    await phone.tap('Count');
    await postColleagueUse(5);
    await phone.expectText('In boxes. On hand: 15.');
    await phone.fill('Quantity counted', '15');
    await phone.tap('Save');
    await phone.expectText(/Please count again/);

    await phone.tap('Save');
    await phone.expectText('Counted');
    await phone.waitForSync();
    expect(await getOnHand()).toBe(15);
  });
});

test.describe('as care staff', () => {
  signInAs('care_staff');

  test('from 12, a use of 3 flags the item low and a use of 20 is blocked', async () => {
    const { getOnHand } = await openItem('Aprons', 12);
    await logUse(3);
    await phone.expectText('Low');
    await phone.waitForSync();
    await checkScreen(phone, 'supplies-item');

    await logUse(20);
    await phone.expectText(/that is more than the 9 on hand/);
    await checkScreen(phone, 'supplies-sheet');
    expect(await getOnHand()).toBe(9);
  });

  test('a use logged offline shows at once and is sent on reconnect', async () => {
    const { getOnHand } = await openItem('Masks', 12);
    phone.relay.disconnect();
    await logUse(3);
    await phone.expectText('9 on hand');
    await phone.expectText('Not sent yet');

    phone.relay.reconnect();
    await phone.page.reload();
    await expect.poll(getOnHand).toBe(9);
  });

  test('an offline use that the stock no longer covers is reported', async () => {
    const { postColleagueUse } = await openItem('Gloves', 12);
    phone.relay.disconnect();
    await logUse(3);
    await phone.expectText('Saved');
    await postColleagueUse(11);

    phone.relay.reconnect();
    await phone.page.reload();
    await phone.tap('Sync: Check');
    await phone.expectText('Gloves: used 3');
    await phone.expectText(/that is more than the 1 on hand/);
    await checkScreen(phone, 'sync-attention');
  });
});
