import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './waitUntil.js';

/** An SMTP server on loopback that keeps each mail as `{ to, subject, text, date }`. */
export const startMailCatcher = async (port = 0) => {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData: (stream, session, done) =>
      simpleParser(stream).then(({ to, subject, text, date }) => {
        mails.push({ to: to.text, subject, text, date });
        done();
      }, done),
  });
  smtpServer.on('error', error => console.warn(`Mail catcher: ${error.message}`));
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');

  const consumedMails = new Set();
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mails,
    /** Resolves to the code in the oldest mail to `email` that no earlier call has returned. */
    waitForCode: async email => {
      const mail = await waitUntil(() =>
        mails.find(each => each.to === email && /code=/.test(each.text) && !consumedMails.has(each))
      );
      consumedMails.add(mail);
      return mail.text.match(/code=([\w-]+)/)[1];
    },
    close: () =>
      new Promise(resolve => {
        smtpServer.close(resolve);
      }),
  };
};
