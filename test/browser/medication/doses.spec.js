import filter from 'lodash/filter.js';
import map from 'lodash/map.js';

import { createWard, toLondonInstant } from '../../server/medication/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { restartOnHome, setUpSharedPhones } from '../support/sharedPhone.js';
import { expectButton, openMar } from './steps.js';

const ALLERGEN_ORDER = {
  drug: 'Amoxicillin',
  dose: '500 mg',
  times: ['10:00'],
  allergyConfirmed: true,
};

test('named care staff cannot give a drug that matches an allergy', async ({
  server,
  openPhone,
}) => {
  const ward = await createWard(server, { allergies: ['Penicillin'] });
  await ward.addOrder();
  ward.setClock('09:05');
  const carer = await ward.addUser('care_staff', { name: 'Tomas Berg' });
  await ward.addOrder({ ...ALLERGEN_ORDER, delegateIds: [carer.id] });
  const phone = await openPhone(carer);
  await phone.tap('Doses due: 1');
  await phone.tap(/Amoxicillin/);
  await phone.expectText('Do not give this. Ask a nurse.');
  await expect(phone.getByRole('button', /^Given/)).toBeHidden();
});

test.describe('as a nurse', () => {
  let ward;
  let phone;
  let order;
  setUpSharedPhones(async ({ server, openPhone }) => {
    ward = await createWard(server, { allergies: ['Penicillin'] });
    ward.setClock('09:05');
    phone = await openPhone(ward.nurse);
  });

  test.afterEach(async () => {
    ward.setClock('09:05');
    await ward.changeOrder(order, { status: 'stopped' });
  });

  const addOrder = async fields => {
    ward.setClock('08:59');
    order = await ward.addOrder(fields);
    ward.setClock('09:05');
  };

  const listEntries = async () => filter(await ward.listEntries(), { medOrderId: order.id });

  const pollEntries = field => expect.poll(async () => map(await listEntries(), field));

  test('a due dose is recorded in three taps from Home', async () => {
    await addOrder();
    await phone.tap('Doses due: 1');
    await phone.expectText('Amlodipine');
    await checkScreen(phone, 'medication-due');
    await phone.tap(/Margaret Ellis/);
    await phone.tap('Given');

    await phone.expectText('Nothing is due now');
    await pollEntries('result').toEqual(['given']);
  });

  test('a 09:00 dose shows Missed at 10:01, until it is signed for', async () => {
    await addOrder({ drug: 'Ramipril' });
    ward.setClock('10:01');
    await restartOnHome(phone);
    await expectButton(phone, 'Doses due: 0, 1 missed');
    await checkScreen(phone, 'home-nurse');
    await openMar(phone);
    await checkScreen(phone, 'medication-mar');
    await phone.tap('Ramipril, 09:00, Missed');

    await phone.tap('Given');
    await phone.fill('Time given', '0910');
    await phone.tap('Save');
    await expectButton(phone, 'Ramipril, 09:00, Given');
    await pollEntries('recordedAt').toEqual([toLondonInstant('09:10')]);
  });

  test('Refused is not saved until a note is entered', async () => {
    await addOrder({ drug: 'Senna' });
    await openMar(phone);
    await phone.tap('Senna, 09:00, Due');
    await phone.tap('Refused');
    await phone.fill('Note', '   ');
    await phone.tap('Save');
    await phone.expectText('This is needed.');
    await checkScreen(phone, 'medication-refused');
    expect(await listEntries()).toEqual([]);

    await phone.fill('Note', 'Felt sick');
    await phone.tap('Save');
    await expectButton(phone, 'Senna, 09:00, Refused');
    await pollEntries('note').toEqual(['Felt sick']);
  });

  test('a second PRN dose takes a reason, not a double tap', async () => {
    await addOrder({
      drug: 'Paracetamol',
      dose: '1 g',
      prn: true,
      minIntervalMinutes: 240,
    });
    await openMar(phone);
    await phone.tap('Record: Paracetamol');
    await phone.getByRole('button', 'Given').dblclick();
    await phone.tap('Record: Paracetamol');
    await phone.expectText('Too close to another dose');
    await checkScreen(phone, 'medication-prn');
    await phone.tap('Given');
    await phone.tap('Save');
    await phone.expectText('This is needed.');
    await phone.fill('Note', 'Vomited the first; GP agreed');
    await phone.tap('Save');
    await pollEntries('flags').toEqual([[], []]);
  });

  test('giving a drug that matches an allergy needs a nurse to confirm', async () => {
    await addOrder(ALLERGEN_ORDER);
    await phone.tap(/^Doses due/);
    await phone.tap(/Amoxicillin/);
    await phone.tap('Given');
    await phone.tap('Cancel');
    await phone.tap('Given');
    await phone.tap('Confirm and record');
    await pollEntries('allergyConfirmedBy').toEqual([ward.nurse.id]);
  });

  test("an open dose form warns when a colleague's record arrives", async () => {
    await addOrder({ drug: 'Metformin' });
    await phone.tap(/^Doses due/);
    await phone.tap(/Metformin/);
    await phone.tap('Given, with note');
    await ward.recordDose(order, {}, await ward.addUser('nurse'));
    await phone.expectText(/^Someone has just recorded this dose/);
  });

  test('a correction of an older day keeps the old record in view', async () => {
    await addOrder({ drug: 'Bisoprolol' });
    await ward.recordDose(order);
    ward.setClock('07:00', '2027-10-06');
    await restartOnHome(phone);
    await openMar(phone);
    await phone.tap('Previous day');
    await phone.tap('Previous day');
    await phone.tap('Bisoprolol, 09:00, Given');
    await phone.tap('Correct this record');
    await phone.choose('Result', 'Held');
    await phone.fill('Note', 'Blood pressure was low');
    await phone.tap('Save correction');

    await phone.tap('Bisoprolol, 09:00, Held');
    await phone.expectText('Given · 5 mg · Mon 4 Oct · 09:05');
    await phone.expectText('Corrected');
  });
});
