import { parseAccountLink } from '../../../src/navigation/links.js';
import { SCREENS } from '../../../src/routes.js';

const QUERY = 'code=AB23-CD45&serverUrl=https%3A%2F%2Fcare.example.org%2Fapi';

test.each([
  ['invite', SCREENS.ACCEPT_INVITE],
  ['reset', SCREENS.RESET_PASSWORD],
])('the %s link gives its screen, code and decoded server address', (purpose, screen) => {
  expect(parseAccountLink(`wardlark://links/${purpose}?${QUERY}`)).toEqual({
    screen,
    params: { code: 'AB23-CD45', serverUrl: 'https://care.example.org/api' },
  });
});

test('other parameters cannot prefill the form', () => {
  const { params } = parseAccountLink(`wardlark://links/reset?password=x&${QUERY}`);
  expect(Object.keys(params)).toEqual(['code', 'serverUrl']);
});

test.each([
  ['no link', null],
  ['an unknown path', `wardlark://links/other?${QUERY}`],
  ['no code', 'wardlark://links/invite?code=&serverUrl=care.example.org'],
  ['no server address', 'wardlark://links/invite?code=AB23'],
  ['malformed percent-encoding', 'wardlark://links/invite?code=AB23&serverUrl=%E0%A4%A'],
])('%s gives null', (description, url) => {
  expect(parseAccountLink(url)).toBeNull();
});
