import keyBy from 'lodash/keyBy.js';

import { formatWallTimes, getWallTimes } from '../../domain/scheduling/index.js';
import { queryTable } from '../database/index.js';
import { queueMails } from '../mail/index.js';

const DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' };

const TEXTS = {
  en: {
    dateFormat: new Intl.DateTimeFormat('en-GB', DATE_OPTIONS),
    changeLabels: { added: 'New', removed: 'No longer yours', changed: 'Changed' },
    previousLabel: 'was',
    rota: { subject: 'Your shifts have changed', footer: 'Open Wardlark to see your schedule.' },
    offer: { subject: 'Can you cover a shift?', footer: 'Open Wardlark to offer to take it.' },
    sick: { subject: 'A shift needs cover', footer: 'Open Wardlark to see who is free.' },
  },
  es: {
    dateFormat: new Intl.DateTimeFormat('es', DATE_OPTIONS),
    changeLabels: { added: 'Nuevo', removed: 'Ya no es tuyo', changed: 'Modificado' },
    previousLabel: 'antes',
    rota: { subject: 'Tus turnos han cambiado', footer: 'Abre Wardlark para ver tu horario.' },
    offer: { subject: '¿Puedes cubrir un turno?', footer: 'Abre Wardlark para ofrecerte.' },
    sick: {
      subject: 'Hay que cubrir un turno',
      footer: 'Abre Wardlark para ver quién está libre.',
    },
  },
};

const listLines = (content, texts, { timezone, departmentsById }) => {
  const formatShift = shift => {
    const times = getWallTimes(shift, timezone);
    const day = texts.dateFormat.format(new Date(times.date));
    return `${day}, ${formatWallTimes(times)}, ${departmentsById[shift.departmentId].name}`;
  };
  if (content.shift) return [formatShift(content.shift)];
  return content.changes.map(({ type, shift, previous }) => {
    const suffix = previous ? ` (${texts.previousLabel} ${formatShift(previous)})` : '';
    return `${texts.changeLabels[type]}: ${formatShift(shift)}${suffix}`;
  });
};

/** Mails each `{ userId, content }` in its recipient's language. `content` has `shift` or `changes`. */
export const queueSchedulingMails = async (context, kind, messages) => {
  if (messages.length === 0) return;
  const { timezone } = context.facility;
  const messagesByUser = keyBy(messages, 'userId');
  const departmentsById = keyBy(await queryTable(context, 'departments'), 'id');
  const recipients = await queryTable(context, 'users')
    .where({ active: true })
    .whereIn('id', Object.keys(messagesByUser));
  const mails = recipients.map(({ id, email, language }) => {
    const texts = TEXTS[language];
    const lines = listLines(messagesByUser[id].content, texts, { timezone, departmentsById });
    const { subject, footer } = texts[kind];
    return { to: email, subject, text: `${lines.join('\n')}\n\n${footer}` };
  });
  await queueMails(context, mails);
};
