import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { renderLinkPage } from '../../../server/accounts/linkPage.js';
import { generateEmail, startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);

const CODE = 'AB23-CD45-EF67-GH89';

const fetchPage = async (path, headers = {}) => {
  const response = await fetch(server.url + path, { headers });
  return { status: response.status, headers: response.headers, html: await response.text() };
};

for (const purpose of ['invite', 'reset']) {
  test(`the ${purpose} page links to the app with the code and PUBLIC_URL`, async () => {
    const { html } = await fetchPage(`/links/${purpose}?code=${CODE}`);
    assert.equal(
      html.match(/<a href="(.*?)"/)[1],
      `wardlark://links/${purpose}?code=${CODE}&amp;serverUrl=https%3A%2F%2Fwardlark.example.org`
    );
  });
}

test('the page shows the server address and the code for typing', async () => {
  const { html } = await fetchPage(`/links/invite?code=${CODE}`);
  const values = Array.from(html.matchAll(/<dd>(.*?)<\/dd>/g), match => match[1]);
  assert.deepEqual(values, ['https://wardlark.example.org', CODE]);
});

for (const [acceptLanguage, expected] of [
  ['es-MX,es;q=0.9,en;q=0.8', 'Abrir Wardlark'],
  ['ca, es;q=0.8', 'Abrir Wardlark'],
  ['en-GB,es;q=0.5', 'Open Wardlark'],
  ['pl', 'Open Wardlark'],
]) {
  test(`Accept-Language ${acceptLanguage} gives the button "${expected}"`, async () => {
    const headers = { 'accept-language': acceptLanguage };
    const { html } = await fetchPage(`/links/reset?code=${CODE}`, headers);
    assert.equal(html.match(/<a .*>(.*)<\/a>/)[1], expected);
  });
}

for (const query of ['', '?code=AB23-CD', '?code=%3Cb%3EAB23']) {
  test(`the query "${query}" gives the incomplete-link page`, async () => {
    const { status, html } = await fetchPage(`/links/invite${query}`);
    assert.equal(status, 422);
    assert.match(html, /This link is incomplete/);
    assert.doesNotMatch(html, /wardlark:|AB23/);
  });
}

test('values are HTML-escaped', () => {
  const html = renderLinkPage({ language: 'en', purpose: 'reset', code: '<b>', serverUrl: '"&' });
  assert.match(html, /<dd>&quot;&amp;<\/dd>[^]*<dd>&lt;b&gt;<\/dd>/);
});

test('the code reaches no cache and no Referer header', async () => {
  const { headers } = await fetchPage(`/links/invite?code=${CODE}`);
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
});

test('opening the page does not consume the code', async () => {
  const email = generateEmail('admin');
  await server.inviteAdmin(email);
  const code = await server.mailCatcher.waitForCode(email);
  assert.equal((await fetchPage(`/links/invite?code=${code}`)).status, 200);
  const body = { code, name: 'Ada Admin', password: 'a long password' };
  assert.equal((await server.anonymous.post('/auth/accept-invite', body)).user.email, email);
});
