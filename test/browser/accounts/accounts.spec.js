import { SAMPLE_PASSWORD } from '../../support/server.js';
import { checkScreen, expect, test } from '../support/fixtures.js';

test('an administrator accepts an invitation, sets up the facility and invites staff', async ({
  server,
  openPhone,
}) => {
  await server.inviteAdmin('helen@example.org');
  const phone = await openPhone(null, { path: '/?new-phone' });
  await checkScreen(phone, 'sign-in');

  await phone.tap('I have an invitation');
  await phone.fill('Server address', `${phone.origin}/api/`);
  await phone.fill('Code', await server.mailCatcher.waitForCode('helen@example.org'));
  await phone.fill('Your name', 'Helen Marsh');
  await phone.fill('New password', SAMPLE_PASSWORD);
  await checkScreen(phone, 'accept-invite');
  await phone.tap('Join');

  await phone.fill('Facility name', 'Larkfield House');
  await phone.tap(/^Time zone:/);
  await phone.getByRole('searchbox', 'Search').fill('london');
  await checkScreen(phone, 'time-zone');
  await phone.tap('Europe / London', 'radio');
  await phone.fill('Department 1', 'Maple wing');
  await checkScreen(phone, 'facility-setup');
  await phone.tap('Finish setup');

  await phone.expectText('Get started');
  await checkScreen(phone, 'home-new');
  await phone.tap(/^Invite staff/);
  await phone.tap('Invite staff');
  await phone.fill('Name', 'Daniel Okafor');
  await phone.fill('Email', 'daniel@example.org');
  await phone.choose('Role', 'Manager');
  await checkScreen(phone, 'staff-form');
  await phone.tap('Send invitation');

  await phone.expectText('Manager · Maple wing');
  await checkScreen(phone, 'staff');
  expect((await server.acceptInvite('daniel@example.org', 'Daniel')).role).toBe('manager');
});

test('a forgotten password is reset with the mailed code', async ({ server, openPhone }) => {
  const { admin } = await server.createFacility();
  const phone = await openPhone();
  await phone.tap('Forgotten password');
  await phone.fill('Email', admin.email);
  await checkScreen(phone, 'forgot-password');
  await phone.tap('Send code');
  await phone.fill('Code', await server.mailCatcher.waitForCode(admin.email));
  await phone.fill('New password', 'a new password');
  await checkScreen(phone, 'reset-password');
  await phone.tap('Save and sign in');
  await phone.expectText('Today');
});

test('a failed first pull offers a retry', async ({ server, openPhone }) => {
  const { admin } = await server.createFacility();
  const phone = await openPhone();
  await phone.page.route('**/api/users*', route => route.abort());
  await phone.fill('Email', admin.email);
  await phone.fill('Password', SAMPLE_PASSWORD);
  await phone.tap('Sign in');
  await phone.expectText('Try again');
  await checkScreen(phone, 'first-sync');
});

test('a refused form shows the cause and keeps its input', async ({ server, openPhone }) => {
  const { admin } = await server.createFacility();
  const phone = await openPhone(admin);
  await phone.openTab('More');
  await checkScreen(phone, 'more');
  await phone.tap('Facility');
  await phone.tap('Check location when clocking in', 'switch');
  await phone.fill('Radius in metres', '20');
  await phone.fill('Latitude', '53,8');
  await phone.fill('Longitude', '-1.55');
  await phone.tap('Save');
  await phone.expectText('Enter 50 or more.');
  await checkScreen(phone, 'facility');

  await phone.fill('Radius in metres', '150');
  await phone.tap('Save');
  await phone.expectText('Manage');
  expect(await admin.get('/facility')).toMatchObject({
    lat: 53.8,
    lng: -1.55,
    geofenceMeters: 150,
  });
});

test('closing a form with typed text asks first', async ({ server, openPhone }) => {
  const { admin } = await server.createFacility();
  const phone = await openPhone(admin);
  await phone.openTab('More');
  await phone.tap('Departments');
  await checkScreen(phone, 'departments');
  await phone.tap('Add department');
  await phone.fill('Name', 'Cedar wing');
  await checkScreen(phone, 'department-form');
  await phone.tap('Close');
  await checkScreen(phone, 'discard-dialog');
  await phone.tap('Keep editing');
  await expect(phone.getField('Name')).toHaveValue('Cedar wing');
});

test('the stored sign-in keeps the app usable while the server is unreachable', async ({
  server,
  openPhone,
}) => {
  const { admin } = await server.createFacility();
  const phone = await openPhone(admin);
  phone.relay.disconnect();
  await phone.expectText('Offline');
  await phone.tap('Sync: Offline');
  await checkScreen(phone, 'sync-offline');
  await phone.page.reload();
  await phone.openTab('More');
  await phone.tap('Departments');
  await phone.expectText('Maple wing');

  await admin.post('/departments', { name: 'Cedar wing' });
  phone.relay.reconnect();
  await phone.expectText('Cedar wing');
});

test('an expired access token is refreshed without a new sign-in', async ({
  server,
  openPhone,
}) => {
  const { admin } = await server.createFacility();
  const phone = await openPhone(admin);
  server.clock.advanceMinutes(120);
  await phone.openTab('More');
  await phone.tap(/^Settings/);
  await phone.tap(/^Profile/);
  await phone.fill('Your name', 'Ada Byron');
  await checkScreen(phone, 'profile');
  await phone.tap('Save');
  await phone.expectText('Ada Byron');
});

test('a deactivated person returns to sign-in at once', async ({ server, openPhone }) => {
  const { admin, addUser } = await server.createFacility();
  const nursePhone = await openPhone(await addUser('nurse', { name: 'Ines Duarte' }));
  await nursePhone.openTab('More');
  const adminPhone = await openPhone(admin);
  await adminPhone.openTab('More');
  await adminPhone.tap('Staff');
  await adminPhone.tap(/^Ines Duarte/);
  await checkScreen(adminPhone, 'staff-edit');
  await adminPhone.tap('Deactivate');
  await adminPhone.expectText('Deactivate Ines Duarte?');
  await adminPhone.tap('Deactivate');
  await nursePhone.expectText('You have been signed out. Sign in again.');
});

test('the chosen language applies at once and is saved to the profile', async ({
  server,
  openPhone,
}) => {
  const { admin } = await server.createFacility();
  const phone = await openPhone(admin);
  await phone.openTab('More');
  await phone.tap(/^Settings/);
  await checkScreen(phone, 'settings');
  await phone.tap('Español', 'radio');
  await phone.tap('Cambiar contraseña');
  await checkScreen(phone, 'change-password-es');
  expect((await admin.get(`/users/${admin.id}`)).language).toBe('es');
});
