import nodemailer from 'nodemailer';

import { queueJobs } from '../jobs/index.js';

export const createMailer = ({ SMTP_URL, MAIL_FROM }) => {
  const transport = nodemailer.createTransport(SMTP_URL, { from: MAIL_FROM });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }),
    close: () => transport.close(),
  };
};

/** Queues plain-text `{ to, subject, text }` mails in the caller's transaction. */
export const queueMails = (context, mails) => queueJobs(context, 'sendMail', mails);

export const mailTasks = {
  sendMail: async ({ mailer }, mail) => {
    await mailer.send(mail);
  },
};
