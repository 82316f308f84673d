import { createCareFacility } from '../../support/care.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { setUpSharedPhones } from '../support/sharedPhone.js';
import { openResident } from './steps.js';

let site;
let phone;
let openSecondPhone;
setUpSharedPhones(async ({ server, openPhone }) => {
  site = await createCareFacility(server);
  phone = await openPhone(site.admin, { timezoneId: 'America/Los_Angeles' });
  openSecondPhone = openPhone;
});

test('a discharged resident and their closed plan remain readable', async () => {
  await site.addPlan(await site.addResident());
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
});

test('the resident list is narrowed by department and search text', async () => {
  const { admin, department, addResident } = site;
  const cedar = await admin.post('/departments', { name: 'Cedar wing' });
  await addResident({ departmentId: department.id });
  await addResident({ name: 'José Ibáñez', room: '21', allergies: [], departmentId: cedar.id });
  await addResident({ name: 'Iris Tan', room: '30', allergies: [] });
  const names = phone.getByText(/Margaret Ellis|José Ibáñez|Iris Tan/);
  await phone.openTab('Residents');
  await expect(names).toHaveCount(3);
  await checkScreen(phone, 'care-residents');

  await phone.choose('Department', 'Cedar wing');
  await expect(names).toHaveText(['Iris Tan', 'José Ibáñez']);
  await phone.getByRole('searchbox', 'Search by name or room').fill('ibanez');
  await expect(names).toHaveText(['José Ibáñez']);
});

test('an open form cannot overwrite an allergy added by a colleague', async () => {
  const { nurse, addResident } = site;
  const { id, version } = await addResident({ name: 'Hugh Baird' });
  await openResident(phone, /Hugh Baird/);
  await phone.tap('Edit resident');
  await phone.fill('Room', '14');
  const liveUpdate = phone.page.waitForResponse(/residents\?ids=/);
  await nurse.patch(`/residents/${id}`, { version, allergies: ['Penicillin', 'Codeine'] });
  await liveUpdate;
  await phone.tap('Save');

  await phone.expectText(/Someone else changed this/);
  expect((await nurse.get(`/residents/${id}`)).allergies).toEqual(['Penicillin', 'Codeine']);
});

test('a resident is marked away and then back', async () => {
  await site.addResident({ name: 'Edith Moss' });
  await openResident(phone, /Edith Moss/);
  await phone.tap('Mark away');
  await phone.fill('Back at', '17:00');
  await checkScreen(phone, 'care-away');
  await phone.tap('Save');
  await phone.expectText('Away until Mon 4 Oct · 17:00');

  await phone.tap('Mark away');
  await phone.tap('They are back now');
  await expect(phone.getByText(/^Away until/)).toHaveCount(0);
});

test('a birth date entered in Tonga is unchanged by an edit from Los Angeles', async () => {
  const tongaPhone = await openSecondPhone(site.nurse, { timezoneId: 'Pacific/Tongatapu' });
  await tongaPhone.openTab('Residents');
  await tongaPhone.tap('Add resident');
  await tongaPhone.fill('Name', 'Doreen Appleby');
  await tongaPhone.fill('Date of birth', '01/03/1938');
  await tongaPhone.fill('Room', '12');
  await tongaPhone.fill('Allergy 1', 'Penicillin');
  await checkScreen(tongaPhone, 'care-resident-form');
  await tongaPhone.tap('Save');
  await tongaPhone.tap(/Doreen Appleby/);

  await openResident(phone, /Doreen Appleby/);
  await phone.tap('Edit resident');
  await phone.fill('Room', '14');
  await phone.tap('Save');

  await phone.expectText('Room 14 · Born 1 Mar 1938');
  await tongaPhone.expectText('Room 14 · Born 1 Mar 1938');
  const { items } = await site.nurse.get('/residents');
  expect(items.filter(({ name }) => name === 'Doreen Appleby')).toMatchObject([
    { dob: '1938-03-01', allergies: ['Penicillin'] },
  ]);
});
