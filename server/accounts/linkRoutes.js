import { readFile } from 'node:fs/promises';

import { LANGUAGES } from '../../domain/accounts/index.js';
import { defineObject } from '../../domain/index.js';
import { PUBLIC } from '../http/index.js';
import { renderLinkPage } from './linkPage.js';

const CODE_PATTERN = /^([A-Z\d]{4}-){3}[A-Z\d]{4}$/i;
const HEADING_FONT_URL = new URL('../../assets/fonts/RobotoSlab-SemiBold.ttf', import.meta.url);

// Browsers list languages in order of preference.
const selectLanguage = (acceptLanguage = '') =>
  acceptLanguage
    .split(',')
    .map(entry => entry.trim().split(/[-;]/)[0].toLowerCase())
    .find(language => LANGUAGES.includes(language)) ?? 'en';

// The code is not looked up, so a mail scanner cannot consume it and the page confirms no guess.
const defineLinkRoute = (purpose, summary) => ({
  method: 'GET',
  url: `/links/${purpose}`,
  summary,
  permission: PUBLIC,
  query: defineObject({}, { code: { type: 'string', maxLength: 1000 } }),
  handler: ({ settings }, { query, headers }, reply) => {
    const code = CODE_PATTERN.test(query.code) ? query.code : null;
    const language = selectLanguage(headers['accept-language']);
    reply.code(code ? 200 : 422).type('text/html; charset=utf-8');
    return renderLinkPage({ language, purpose, code, serverUrl: settings.PUBLIC_URL });
  },
});

export const linkRoutes = [
  defineLinkRoute('invite', 'The web page that opens an invitation in the app'),
  defineLinkRoute('reset', 'The web page that opens a password reset in the app'),
  {
    method: 'GET',
    url: '/links/heading-font.ttf',
    summary: 'The heading font of the link pages',
    permission: PUBLIC,
    handler: (context, request, reply) => {
      reply.type('font/ttf').header('cache-control', 'public, max-age=86400');
      return readFile(HEADING_FONT_URL);
    },
  },
];
