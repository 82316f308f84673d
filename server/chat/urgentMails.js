import uniqBy from 'lodash/uniqBy.js';

import { URGENT_MAIL_DELAY_MINUTES } from '../../domain/chat/index.js';
import { addMinutes } from '../../domain/index.js';
import { queueMails } from '../mail/index.js';
import { listOnShiftUserIds } from '../scheduling/index.js';

// No message text or room name, either of which could identify a resident.
const URGENT_MAILS = {
  en: {
    subject: 'An urgent message is waiting in Wardlark',
    text: 'You have an urgent message that you have not acknowledged.\n\nOpen Wardlark and go to Chats to read it.',
  },
  es: {
    subject: 'Tienes un mensaje urgente en Wardlark',
    text: 'Tienes un mensaje urgente que aún no has confirmado.\n\nAbre Wardlark y ve a Chats para leerlo.',
  },
};

const SELECT_UNREACHED_USERS = `
  select distinct email, language
  from chat_messages message
  join chat_members member on member.room_id = message.room_id
    and member.joined_seq < message.seq and member.user_id <> message.sender_id
  join users on users.id = member.user_id and users.active and not users.invite_pending
  where message.id = any (:messageIds) and message.retracted_at is null
    and users.id = any (:onShiftUserIds)
    and not exists (
      select from chat_acknowledgements where message_id = message.id and user_id = users.id
    )`;

const queueUrgentMails = async (context, messageIds) => {
  const onShiftUserIds = await listOnShiftUserIds(context);
  const users = await context.db.raw(SELECT_UNREACHED_USERS, { messageIds, onShiftUserIds });
  await queueMails(
    context,
    users.map(({ email, language }) => ({ to: email, ...URGENT_MAILS[language] }))
  );
};

/**
 * Mails the members on shift who have left an urgent message unacknowledged. Claiming a message
 * and queueing its mails share a transaction, so concurrent runs mail each person once.
 */
export const escalateUrgentMessages = context =>
  context.db.transaction(async db => {
    const messages = await db('chatMessages')
      .whereRaw('urgent and escalated_at is null')
      .where('sentAt', '<=', addMinutes(context.now, -URGENT_MAIL_DELAY_MINUTES))
      .update({ escalatedAt: context.now }, ['id', 'facilityId']);
    const messageIds = messages.map(message => message.id);
    for (const { facilityId } of uniqBy(messages, 'facilityId')) {
      const facility = await db('facilities').where({ id: facilityId }).first();
      await queueUrgentMails({ ...context, db, facility }, messageIds);
    }
  });
