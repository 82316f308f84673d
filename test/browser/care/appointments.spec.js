import { createCareFacility } from '../../support/care.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { setUpSharedPhones } from '../support/sharedPhone.js';
import { openResident } from './steps.js';

let site;
let phone;
setUpSharedPhones(async ({ server, openPhone }) => {
  site = await createCareFacility(server);
  phone = await openPhone(site.nurse);
});

test('an appointment with a follow-up date is listed with its follow-up', async () => {
  await site.addResident();
  await phone.tap('See all');
  await phone.tap('Add appointment');
  await phone.choose('Resident', 'Margaret Ellis');
  await phone.fill('Type', 'Dentist');
  await phone.fill('Date', '05/10/2027');
  await phone.fill('Time', '10:30');
  await phone.fill('Location', 'High Street Dental');
  await phone.fill('Follow-up date', '07/12/2027');
  await checkScreen(phone, 'care-appointment-form');
  await phone.tap('Save');

  await expect(phone.getByRole('button', /^Tue 5 Oct 10:30 Dentist Margaret/)).toBeVisible();
  await expect(phone.getByRole('button', /^Tue 7 Dec 10:30 Dentist Follow-up/)).toBeVisible();
  await checkScreen(phone, 'care-appointments');
});

test('a double tap on saving a follow-up creates one linked appointment', async () => {
  const resident = await site.addResident({ name: 'Iris Tan' });
  const { id } = await site.addAppointment(resident, { type: 'Podiatry' });
  await phone.tap(/Podiatry/);
  await checkScreen(phone, 'care-appointment');
  await phone.tap('Book follow-up');
  await phone.fill('Date', '19/10/2027');
  await phone.getByRole('button', 'Save').dblclick();

  await phone.expectText('Saved');
  expect((await site.nurse.get(`/appointments?residentId=${resident.id}`)).items).toMatchObject([
    { id },
    { followUpOf: id, type: 'Podiatry', start: '2027-10-19T09:30:00.000Z' },
  ]);
});

test("appointments are marked done and cancelled from the resident's page", async () => {
  const resident = await site.addResident({ name: 'Hugh Baird' });
  await site.addAppointment(resident);
  await site.addAppointment(resident, { type: 'Optician', start: '2027-10-08T13:00:00Z' });
  await openResident(phone, /^12 Hugh Baird/);
  await phone.openTab('Appointments');
  await phone.tap(/Dentist/);
  await phone.tap('Mark done');
  await expect(phone.getByRole('button', /Dentist Done/)).toBeVisible();

  await phone.tap(/Optician/);
  await phone.tap('Cancel appointment');
  await phone.expectText('Cancel this appointment?');
  await phone.tap('Cancel appointment');
  await expect(phone.getByRole('button', /Optician Cancelled/)).toBeVisible();
  await checkScreen(phone, 'care-resident-appointments');
});

test('a start time that the clock change skips is refused with the reason', async () => {
  await site.addAppointment(await site.addResident({ name: 'Edith Moss' }), { type: 'Audiology' });
  await phone.tap(/Audiology/);
  await phone.tap('Edit');
  await phone.fill('Date', '26/03/2028');
  await phone.fill('Time', '01:30');
  await phone.tap('Save');
  await phone.expectText(/does not exist/);
});
