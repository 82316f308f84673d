import filter from 'lodash/filter.js';

import { createWard, TUESDAY } from '../../server/medication/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { setUpSharedPhones } from '../support/sharedPhone.js';
import { expectButton, openMar } from './steps.js';

let ward;
let phone;
setUpSharedPhones(async ({ server, openPhone }) => {
  ward = await createWard(server, { allergies: ['penicillin'] });
  phone = await openPhone(ward.nurse);
});
test.beforeEach(() => openMar(phone));

const listDoses = async (drug, date) => filter(await ward.listDoses(date), { drug });

test('an order for a penicillin drug is saved only once its warning is confirmed', async () => {
  await phone.tap('Add order');
  await phone.fill('Drug', 'Amoxicillin');
  await phone.fill('Dose', '500 mg');
  await phone.fill('Route', 'By mouth');
  await phone.choose('How often', 'Every day');
  await phone.fill('Time 1', '0900');
  await checkScreen(phone, 'medication-order');
  await phone.tap('Save order');
  await phone.expectText('Amoxicillin is in the same drug class as the allergy “penicillin”.');
  await checkScreen(phone, 'medication-allergy');
  await phone.tap('Cancel');
  expect(await listDoses('Amoxicillin')).toEqual([]);

  await phone.tap('Save order');
  await phone.tap('Confirm and save');
  await expectButton(phone, 'Amoxicillin, 09:00, Later');
});

test("changed times start tomorrow, after today's doses are shown", async () => {
  await ward.addOrder();
  await phone.tap(/^Amlodipine.*5 mg/);
  await phone.fill('Time 1', '1000');
  await phone.getByText('09:00 Later').last().scrollIntoViewIfNeeded();
  await checkScreen(phone, 'medication-change');
  await phone.tap('Save order');

  await phone.expectText('From tomorrow: 5 mg · By mouth · Every day · 10:00');
  expect(await listDoses('Amlodipine')).toMatchObject([{ time: '09:00', result: 'due' }]);
  expect(await listDoses('Amlodipine', TUESDAY)).toMatchObject([{ time: '10:00', result: 'due' }]);
});

test('an order that matches a new allergy is marked, and can be stopped', async () => {
  await ward.addOrder({ drug: 'Naproxen' });
  await ward.changeResident({ allergies: ['penicillin', 'aspirin'] });
  await phone.expectText('Matches a new allergy');
  await phone.tap(/^Naproxen.*5 mg/);
  await phone.tap('Stop order');
  await phone.expectText('Stop Naproxen?');
  await phone.tap('Stop order');

  await phone.expectText(/^Stopped · Today/);
  expect(await listDoses('Naproxen')).toEqual([]);
});

test('a PRN order keeps its limits and named care staff when its dose changes', async () => {
  const carer = await ward.addUser('care_staff', { name: 'Tomas Berg' });
  await phone.tap('Add order');
  await phone.fill('Drug', 'Paracetamol');
  await phone.fill('Dose', '1 g');
  await phone.fill('Route', 'By mouth');
  await phone.choose('How often', 'As needed');
  await phone.fill('Least hours between doses', '4.5');
  await phone.fill('Most doses in 24 hours', '4');
  await phone.tap(/^Care staff who may record it/);
  await phone.tap('Tomas Berg', 'checkbox');
  await phone.tap('Done');
  await phone.tap('Save order');
  await phone.tap(/^Paracetamol.*1 g/);
  await phone.fill('Dose', '500 mg');
  await phone.tap('Save order');

  await expectButton(phone, /^Paracetamol.*500 mg/);
  expect(
    filter((await ward.nurse.get('/med-orders')).items, { drug: 'Paracetamol' })
  ).toMatchObject([
    { prn: true, minIntervalMinutes: 270, maxDosesPerDay: 4, delegateIds: [carer.id] },
  ]);
});
