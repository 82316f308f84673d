import { createCareFacility } from '../../support/care.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { setUpSharedPhones } from '../support/sharedPhone.js';
import { openResident } from './steps.js';

const DIABETES_TITLE = 'Type 2 diabetes mellitus without complications';

test('an intervention marked offline shows at once and syncs with its own time', async ({
  server,
  openPhone,
}) => {
  const { nurse, addUser, addResident, addPlan } = await createCareFacility(server);
  const carer = await addUser('care_staff', { name: 'Tomas Berg' });
  await addPlan(await addResident());
  const phone = await openPhone(carer);
  phone.relay.disconnect();
  await openResident(phone);
  await phone.tap(/^Check the walking frame/);
  await phone.tap('Done with a note', 'radio');
  await phone.tap('Save');
  await phone.expectText('This is needed.');
  await phone.fill('Note', 'Replaced a worn ferrule');
  await checkScreen(phone, 'care-intervention');
  await phone.tap('Save');
  await expect(
    phone.getByRole('button', /^Check the walking frame.*Done Not sent yet/)
  ).toBeVisible();
  expect((await nurse.get('/intervention-logs')).items).toEqual([]);

  server.clock.set('2027-10-04T10:00:00Z');
  phone.relay.reconnect();
  await phone.waitForSync();
  await phone.tap('History');
  await phone.expectText(/^Mon 4 Oct · 09:0\d · Tomas Berg$/);
  await checkScreen(phone, 'care-history');
  expect((await nurse.get('/intervention-logs')).items).toMatchObject([
    { userId: carer.id, outcome: 'done_note', note: 'Replaced a worn ferrule', flags: [] },
  ]);
});

test.describe('as a nurse', () => {
  let site;
  let phone;
  setUpSharedPhones(async ({ server, openPhone }) => {
    site = await createCareFacility(server);
    phone = await openPhone(site.nurse);
  });

  test('picking a result for "diabetes" fills the code and title of a new plan', async () => {
    const { id } = await site.addResident();
    await openResident(phone);
    await phone.tap('Add care plan');
    await phone.tap('Look up a diagnosis');
    await phone.getByRole('searchbox', 'Name, abbreviation or code').fill('diabetes');
    await phone.expectText('E10.9');
    await checkScreen(phone, 'care-diagnosis-search');
    await phone.tap(/^E11\.9/);
    await expect(phone.getField('Diagnosis')).toHaveValue(DIABETES_TITLE);
    await expect(phone.getField('ICD-10-CM code')).toHaveValue('E11.9');

    await phone.fill('Goal 1', 'Feet stay free of sores');
    await phone.fill('Intervention 1', 'Inspect both feet');
    await phone.tap('Weekly', 'radio');
    await checkScreen(phone, 'care-plan-form');
    await phone.tap('Save');
    await expect(phone.getByRole('button', /^Inspect both feet Weekly Due/)).toBeVisible();
    expect((await site.nurse.get(`/care-plans?residentId=${id}`)).items).toMatchObject([
      {
        diagnosisCode: 'E11.9',
        diagnosisTitle: DIABETES_TITLE,
        goals: ['Feet stay free of sores'],
      },
    ]);
  });

  test('Home shows "Review due" until the review date is moved', async () => {
    await site.addPlan(await site.addResident({ name: 'Iris Tan' }), { reviewDate: '2027-10-03' });
    await phone.tap('Care plans to review: 1, Review due');
    await checkScreen(phone, 'care-plans');
    await phone.tap(/Iris Tan/);
    await checkScreen(phone, 'care-resident');
    await phone.tap('Edit');
    await phone.fill('Review date', '01/11/2027');
    await phone.tap('Save');

    await phone.expectText('Review 1 Nov 2027');
    await phone.expectText('Check the walking frame');
    await phone.tap('Back');
    await phone.tap('Back');
    await expect(phone.getByRole('button', /^Care plans: [1-9]$/)).toBeVisible();
  });

  test('a note being typed is saved although the plan closes meanwhile', async () => {
    const { id, version } = await site.addPlan(await site.addResident({ name: 'Hugh Baird' }));
    await openResident(phone, /Hugh Baird/);
    await phone.tap(/^Check the walking frame/);
    await phone.tap('Not done', 'radio');
    await phone.fill('Note', 'Frame is away for repair');
    await site.nurse.patch(`/care-plans/${id}`, { version, status: 'closed' });
    await phone.expectText('No active care plans');
    await phone.tap('Save');

    await expect
      .poll(async () => (await site.nurse.get('/intervention-logs')).items)
      .toMatchObject([
        { outcome: 'not_done', note: 'Frame is away for repair', flags: ['plan_changed'] },
      ]);
  });

  test('a nurse closes a plan and reopens it', async () => {
    await site.addPlan(await site.addResident({ name: 'Edith Moss' }));
    await openResident(phone, /Edith Moss/);
    await phone.tap('Close plan');
    await phone.expectText('Close this care plan?');
    await phone.tap('Close plan');
    await phone.expectText('No active care plans');

    await phone.tap('Show closed plans');
    await phone.tap('Reopen');
    await expect(phone.getByRole('button', /^Check the walking frame Daily Due/)).toBeVisible();
  });
});
