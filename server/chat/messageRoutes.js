import {
  changesQuerySchema,
  historyQuerySchema,
  searchQuerySchema,
} from '../../domain/chat/index.js';
import { defineListQuery } from '../../domain/index.js';
import { acknowledgeMessage, retractMessage } from './messageChanges.js';
import {
  getMessage,
  listChangedMessages,
  listFiles,
  listHistory,
  searchMessages,
} from './messages.js';

export const messageRoutes = [
  {
    method: 'GET',
    url: '/chat-rooms/:id/messages',
    summary: "List a page of a room's messages, oldest first",
    permission: 'chat.use',
    query: historyQuerySchema,
    handler: (context, { params, query }) => listHistory(context, params.id, query),
  },
  {
    method: 'GET',
    url: '/chat-rooms/:id/message-changes',
    summary: 'List the messages retracted or acknowledged after a revision',
    permission: 'chat.use',
    query: changesQuerySchema,
    handler: (context, { params, query }) => listChangedMessages(context, params.id, query),
  },
  {
    method: 'GET',
    url: '/chat-rooms/:id/files',
    summary: "List a room's shared files, newest first",
    permission: 'chat.use',
    query: defineListQuery(),
    handler: (context, { params, query }) => listFiles(context, params.id, query),
  },
  {
    method: 'GET',
    url: '/chat-messages',
    summary: "Search the messages of the caller's rooms, newest first",
    permission: 'chat.use',
    query: searchQuerySchema,
    handler: (context, { query }) => searchMessages(context, query),
  },
  {
    method: 'GET',
    url: '/chat-messages/:id',
    summary: 'Get a message',
    permission: 'chat.use',
    handler: (context, { params }) => getMessage(context, params.id),
  },
  {
    method: 'POST',
    url: '/chat-messages/:id/retract',
    summary: "Retract one of the caller's messages",
    permission: 'chat.use',
    handler: (context, { params }) => retractMessage(context, params.id),
  },
  {
    method: 'POST',
    url: '/chat-messages/:id/acknowledge',
    summary: 'Acknowledge an urgent message',
    permission: 'chat.use',
    handler: (context, { params }) => acknowledgeMessage(context, params.id),
  },
];
