import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '../session.js';

export const isAccountChange = isAnyOf(signedIn, signedOut);

/** Every room of the signed-in person. Any other stored room is dropped. */
export const roomsFetched = createAction('chat/roomsFetched');
/** The id of a room of which the person is no longer a member. */
export const roomRemoved = createAction('chat/roomRemoved');
/** `{ message, userId }`: a live message, and the signed-in person who receives it. */
export const messageReceived = createAction('chat/messageReceived');
/** `{ roomId, messages }`: later revisions of messages, after a retraction or acknowledgement. */
export const messagesChanged = createAction('chat/messagesChanged');
/** A file was added to the media cache. */
export const mediaCached = createAction('chat/mediaCached');
/** The id of a room whose page has closed, so that its older messages can be released. */
export const roomClosed = createAction('chat/roomClosed');
