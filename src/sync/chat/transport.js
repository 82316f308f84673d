import { isAnyOf } from '@reduxjs/toolkit';
import noop from 'lodash/noop.js';

import { ApiError } from '../../../domain/index.js';
import { frameReceived, frameSent, isAccountChange, socketClosed } from '../../reducers/index.js';
import { selectAccountId } from '../../selectors/index.js';

const ACK_TIMEOUT_MS = 15_000;

// Each of the two senders returns a function that releases what it opened.

const sendOnAppSocket = ({ dispatch, getState, listen }, frame, { onSend, onFrame, onClose }) => {
  if (getState().runtime.socketStatus !== 'open') {
    onClose();
    return noop;
  }
  const subscriptions = [
    listen({ actionCreator: frameReceived, effect: ({ payload }) => onFrame(payload) }),
    listen({ matcher: isAnyOf(socketClosed, isAccountChange), effect: onClose }),
  ];
  onSend();
  dispatch(frameSent(frame));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};

const sendOnTemporarySocket = ({ api }, accountId, frame, { onSend, onFrame, onClose }) => {
  const onOpen = async () => {
    onSend();
    (await opening).send(frame);
  };
  const opening = api.openSocket(accountId, { onOpen, onFrame, onClose }).catch(onClose);
  return async () => (await opening)?.close();
};

/**
 * Sends a `message.send` frame as `accountId`, who may have signed out, and resolves to its ack.
 * Rejects with the server's refusal, or with status 0 when it is unknown whether it was stored.
 * `onSend()` is called if the frame is written to a socket.
 */
export const sendMessageFrame = (context, { accountId, frame, signal, onSend }) => {
  let release;
  let timer;
  return new Promise((resolve, reject) => {
    const handlers = {
      onSend,
      onFrame: ({ type, clientId, id, seq, status, code, message, details }) => {
        if (clientId !== frame.clientId) return;
        if (type === 'message.ack') resolve({ id, seq });
        if (type === 'error') reject(new ApiError(status, code, message, details));
      },
      onClose: () => reject(new ApiError(0, 'offline', `No ack for clientId ${frame.clientId}`)),
    };
    timer = setTimeout(handlers.onClose, ACK_TIMEOUT_MS);
    signal.addEventListener('abort', handlers.onClose);
    release =
      accountId === selectAccountId(context.getState())
        ? sendOnAppSocket(context, frame, handlers)
        : sendOnTemporarySocket(context, accountId, frame, handlers);
  }).finally(() => {
    clearTimeout(timer);
    release();
  });
};
