import escape from 'lodash/escape.js';

// The mailed link opens the installed app. The preview takes the same link at its own root.
const renderPreviewLink = text => {
  const [link, serverUrl, path] = text.match(/(\S+)(\/links\/\S+)/) ?? [];
  if (!link) return '';
  const href = escape(`${path}&serverUrl=${encodeURIComponent(serverUrl)}`);
  return `<p><a href="${href}">Open in the preview</a></p>`;
};

const renderMail = ({ to, subject, text, date }) => `
  <article>
    <h2>${escape(subject)}</h2>
    <p>To ${escape(to)}, ${date.toLocaleString()}</p>
    <pre>${escape(text)}</pre>
    ${renderPreviewLink(text)}
  </article>`;

const renderInbox = mails => `<!doctype html>
  <meta charset="utf-8" />
  <title>Wardlark mail catcher</title>
  <style>
    body { font-family: system-ui; background: #f5f8fc; max-width: 720px; margin: 24px auto; }
    article { background: #fff; border: 1px solid #d5deea; padding: 0 16px; margin: 12px 0; }
    pre { white-space: pre-wrap; }
  </style>
  <h1>Mail catcher</h1>
  ${mails.toReversed().map(renderMail).join('') || '<p>No mail yet. Reload to check again.</p>'}`;

/** A Vite plugin that shows the caught `mails` at /mail. */
export const createInboxPlugin = mails => ({
  name: 'mail-inbox',
  configureServer: ({ middlewares }) => {
    middlewares.use('/mail', (request, response) => {
      response.setHeader('content-type', 'text/html').end(renderInbox(mails));
    });
  },
});
