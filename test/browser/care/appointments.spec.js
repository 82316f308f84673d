import { createCareFacility } from '../../support/care.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { openResident } from './steps.js';

test('an appointment with a follow-up date is listed with its follow-up', async ({
  server,
  openPhone,
}) => {
  const { nurse, addResident } = await createCareFacility(server);
  await addResident();
  const phone = await openPhone(nurse);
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

test('a double tap on saving a follow-up creates one linked appointment', async ({
  server,
  openPhone,
}) => {
  const { nurse, addResident, addAppointment } = await createCareFacility(server);
  const { id } = await addAppointment(await addResident());
  const phone = await openPhone(nurse);
  await phone.tap(/Dentist/);
  await checkScreen(phone, 'care-appointment');
  await phone.tap('Book follow-up');
  await phone.fill('Date', '19/10/2027');
  await phone.getByRole('button', 'Save').dblclick();

  await phone.expectText('Saved');
  expect((await nurse.get('/appointments')).items).toMatchObject([
    { id },
    { followUpOf: id, type: 'Dentist', start: '2027-10-19T09:30:00.000Z' },
  ]);
});

test("appointments are marked done and cancelled from the resident's page", async ({
  server,
  openPhone,
}) => {
  const { nurse, addResident, addAppointment } = await createCareFacility(server);
  const resident = await addResident();
  await addAppointment(resident);
  await addAppointment(resident, { type: 'Optician', start: '2027-10-08T13:00:00Z' });
  const phone = await openPhone(nurse);
  await openResident(phone);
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

test('a start time that the clock change skips is refused with the reason', async ({
  server,
  openPhone,
}) => {
  const { nurse, addResident, addAppointment } = await createCareFacility(server);
  await addAppointment(await addResident());
  const phone = await openPhone(nurse);
  await phone.tap(/Dentist/);
  await phone.tap('Edit');
  await phone.fill('Date', '26/03/2028');
  await phone.fill('Time', '01:30');
  await phone.tap('Save');
  await phone.expectText(/does not exist/);
});
