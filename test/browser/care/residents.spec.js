import { createCareFacility } from '../../support/care.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { openResident } from './steps.js';

test('a birth date entered in Tonga is unchanged by an edit from Los Angeles', async ({
  server,
  openPhone,
}) => {
  const { nurse, admin } = await createCareFacility(server);
  const tongaPhone = await openPhone(nurse, { timezoneId: 'Pacific/Tongatapu' });
  await tongaPhone.openTab('Residents');
  await tongaPhone.tap('Add resident');
  await tongaPhone.fill('Name', 'Margaret Ellis');
  await tongaPhone.fill('Date of birth', '01/03/1938');
  await tongaPhone.fill('Room', '12');
  await tongaPhone.fill('Allergy 1', 'Penicillin');
  await checkScreen(tongaPhone, 'care-resident-form');
  await tongaPhone.tap('Save');
  await tongaPhone.tap(/Margaret Ellis/);

  const losAngelesPhone = await openPhone(admin, { timezoneId: 'America/Los_Angeles' });
  await openResident(losAngelesPhone);
  await losAngelesPhone.tap('Edit resident');
  await losAngelesPhone.fill('Room', '14');
  await losAngelesPhone.tap('Save');

  await losAngelesPhone.expectText('Room 14 · Born 1 Mar 1938');
  await tongaPhone.expectText('Room 14 · Born 1 Mar 1938');
  const { items } = await nurse.get('/residents');
  expect(items).toMatchObject([{ dob: '1938-03-01', allergies: ['Penicillin'] }]);
});

test('the resident list is narrowed by department and search text', async ({
  server,
  openPhone,
}) => {
  const { nurse, admin, department, addResident } = await createCareFacility(server);
  const cedar = await admin.post('/departments', { name: 'Cedar wing' });
  await addResident({ departmentId: department.id });
  await addResident({ name: 'José Ibáñez', room: '21', allergies: [], departmentId: cedar.id });
  await addResident({ name: 'Iris Tan', room: '30', allergies: [] });
  const phone = await openPhone(nurse);
  const names = phone.getByText(/Margaret Ellis|José Ibáñez|Iris Tan/);
  await phone.openTab('Residents');
  await expect(names).toHaveCount(3);
  await checkScreen(phone, 'care-residents');

  await phone.choose('Department', 'Cedar wing');
  await expect(names).toHaveText(['Iris Tan', 'José Ibáñez']);
  await phone.getByRole('searchbox', 'Search by name or room').fill('ibanez');
  await expect(names).toHaveText(['José Ibáñez']);
});

test('an open form cannot overwrite an allergy added by a colleague', async ({
  server,
  openPhone,
}) => {
  const { nurse, admin, addResident } = await createCareFacility(server);
  const { id, version } = await addResident();
  const phone = await openPhone(admin);
  await openResident(phone);
  await phone.tap('Edit resident');
  await phone.fill('Room', '14');
  const liveUpdate = phone.page.waitForResponse(/residents\?ids=/);
  await nurse.patch(`/residents/${id}`, { version, allergies: ['Penicillin', 'Codeine'] });
  await liveUpdate;
  await phone.tap('Save');

  await phone.expectText(/Someone else changed this/);
  expect((await nurse.get(`/residents/${id}`)).allergies).toEqual(['Penicillin', 'Codeine']);
});

test('a resident is marked away and then back', async ({ server, openPhone }) => {
  const { nurse, addResident } = await createCareFacility(server);
  await addResident();
  const phone = await openPhone(nurse);
  await openResident(phone);
  await phone.tap('Mark away');
  await phone.fill('Back at', '17:00');
  await checkScreen(phone, 'care-away');
  await phone.tap('Save');
  await phone.expectText('Away until Mon 4 Oct · 17:00');

  await phone.tap('Mark away');
  await phone.tap('They are back now');
  await expect(phone.getByText(/^Away until/)).toHaveCount(0);
});

test('a discharged resident and their closed plan remain readable', async ({
  server,
  openPhone,
}) => {
  const { nurse, addResident, addPlan } = await createCareFacility(server);
  await addPlan(await addResident());
  const phone = await openPhone(nurse);
  await openResident(phone);
  await phone.tap('Edit resident');
  await phone.tap('Discharged', 'radio');
  await phone.tap('Save');
  await phone.tap('Discharge');
  await phone.expectText(/^Discharged 4 Oct 2027/);

  await phone.page.goto(phone.origin);
  await phone.waitForSync();
  await phone.openTab('Residents');
  await phone.expectText('No current residents');
  await phone.openTab('Discharged');
  await phone.tap(/Margaret Ellis/);
  await phone.expectText('Closed');
  await phone.expectText('Check the walking frame');
  await checkScreen(phone, 'care-discharged');
});
