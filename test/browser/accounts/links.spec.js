import { SAMPLE_PASSWORD } from '../../support/server.js';
import { checkScreen, expect, test } from '../support/fixtures.js';

// A browser cannot open wardlark:, so the preview starts at the link's path and query.
const startAppFromLink = (phone, purpose, code) => {
  const query = new URLSearchParams({ code, serverUrl: `${phone.origin}/api` });
  return phone.page.goto(`${phone.origin}/links/${purpose}?${query}`);
};

test('the button on the invitation page fills in the form', async ({ server, openPhone }) => {
  await server.inviteAdmin('helen@example.org');
  const code = await server.mailCatcher.waitForCode('helen@example.org');
  const phone = await openPhone(null, { path: `/api/links/invite?code=${code}` });
  await checkScreen(phone, 'link-invite');

  const appLink = await phone.getByRole('link', 'Open Wardlark').getAttribute('href');
  await phone.page.goto(appLink.replace('wardlark:/', phone.origin));

  await expect(phone.getField('Code')).toHaveValue(code);
  await expect(phone.getField('Server address')).toHaveValue('https://wardlark.example.org');
});

test('an invitation is accepted on a phone where a colleague is signed in', async ({
  server,
  openPhone,
}) => {
  const { admin } = await server.createFacility();
  const invite = { email: 'ines@example.org', name: 'Ines', role: 'nurse', departmentIds: [] };
  await admin.post('/invites', invite);
  const phone = await openPhone(admin);

  await startAppFromLink(phone, 'invite', await server.mailCatcher.waitForCode(invite.email));
  await phone.expectText('Sign out?');
  await checkScreen(phone, 'link-signed-in');
  await phone.tap('Sign out');
  await phone.fill('Your name', 'Ines Duarte');
  await phone.fill('New password', SAMPLE_PASSWORD);
  await phone.tap('Join');

  await phone.waitForSync();
  const { items: users } = await admin.get('/users');
  expect(users.find(({ email }) => email === invite.email).name).toBe('Ines Duarte');
});
