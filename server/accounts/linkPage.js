import { readFile } from 'node:fs/promises';

import escape from 'lodash/escape.js';

import { LINK_TEXTS } from './linkTexts.js';

const STYLESHEET = await readFile(new URL('linkPage.css', import.meta.url), 'utf8');
const ICON_SVG = await readFile(new URL('../../assets/icon.svg', import.meta.url), 'utf8');

/** src/navigation/links.js parses this. */
const buildAppLink = ({ purpose, code, serverUrl }) =>
  `wardlark://links/${purpose}?${new URLSearchParams({ code, serverUrl })}`;

/**
 * `code` is null for an incomplete link. The app opens from a button, because a redirect to an
 * app that is not installed replaces the page with the browser's error.
 */
export const renderLinkPage = ({ language, purpose, code, serverUrl }) => {
  const texts = LINK_TEXTS[language];
  const { title, intro, steps } = texts[purpose];
  const action = code
    ? `<a href="${escape(buildAppLink({ purpose, code, serverUrl }))}">${escape(texts.openApp)}</a>`
    : `<p class="warning">${escape(texts.incompleteLink)}</p>`;

  return `<!doctype html>
<html lang="${escape(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escape(title)} · Wardlark</title>
    <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(ICON_SVG)}">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main>
      <header>${ICON_SVG}<h1>${escape(title)}</h1><p>${escape(intro)}</p></header>
      ${action}
      <section>
        <h2>${escape(code ? texts.fallbackTitle : texts.incompleteTitle)}</h2>
        <ol><li>${escape(texts.install)}</li><li>${escape(steps)}</li></ol>
        <dl>
          <dt>${escape(texts.serverUrl)}</dt><dd>${escape(serverUrl)}</dd>
          <dt>${escape(texts.code)}</dt><dd>${escape(code ?? texts.codeInMail)}</dd>
        </dl>
      </section>
    </main>
  </body>
</html>`;
};
