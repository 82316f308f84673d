import map from 'lodash/map.js';

import { createWard } from '../../server/medication/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { expectButton, openMar } from './steps.js';

const DRUGS = ['Metformin', 'Amlodipine', 'Senna'];

let ward;
let orders;
let phone;
test.beforeEach(async ({ server, openPhone }) => {
  ward = await createWard(server);
  orders = await Promise.all(DRUGS.map(drug => ward.addOrder({ drug })));
  ward.setClock('09:05');
  phone = await openPhone(ward.nurse);
  await openMar(phone);
  phone.relay.disconnect();
  await phone.expectText(/^Offline since Mon 4 Oct · 09:0/);
});

const giveOffline = async drug => {
  await phone.tap(`${drug}, 09:00, Due`);
  await phone.tap('Given');
  await expectButton(phone, `${drug}, 09:00, Given, Not sent`);
};

const restartOnline = async () => {
  phone.relay.reconnect();
  await phone.page.goto(phone.origin);
};

test('three doses recorded offline reach the server in order', async () => {
  for (const drug of DRUGS) await giveOffline(drug);
  expect(await ward.listEntries()).toEqual([]);

  phone.relay.reconnect();
  await expect
    .poll(async () => map(await ward.listEntries(), 'medOrderId'), { timeout: 40_000 })
    .toEqual(map(orders, 'id'));
});

test('a dose that two phones recorded is a possible double dose until reviewed', async () => {
  await ward.recordDose(orders[0], {}, await ward.addUser('nurse', { name: 'Ines Duarte' }));
  await giveOffline('Metformin');
  await restartOnline();

  await phone.tap('Doses due: 2, 1 to review');
  await phone.tap('Review (1)', 'tab');
  await checkScreen(phone, 'medication-review');
  await phone.tap(/Possible double dose/);
  await phone.expectText(/Signed by Ines Duarte/);
  await checkScreen(phone, 'medication-double-dose');
  await phone.tap('Review');
  await phone.fill('What you found and did', 'Given twice. GP told, glucose checked.');
  await phone.tap('Mark as reviewed');
  await phone.expectText(/Reviewed by Amara Okoye/);
  await phone.tap('Close');
  await phone.expectText('Nothing to review');
});

test("the next nurse sees a colleague's dose that could not be sent", async ({ server }) => {
  const nextNurse = await ward.addUser('nurse');
  await giveOffline('Senna');
  await server.db('sessions').where({ userId: ward.nurse.id }).delete();
  await restartOnline();

  await phone.signIn(nextNurse);
  await openMar(phone);
  await phone.tap('Senna, 09:00, Given, Not sent');
  await phone.expectText('Signed by Amara Okoye');
  await expect(phone.getByRole('button', 'Given')).toBeHidden();
});
