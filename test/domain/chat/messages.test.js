import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertMessageContent, messageSchema } from '../../../domain/chat/index.js';
import { parseBody } from '../../../domain/index.js';

const ID = '00000000-0000-4000-8000-000000000001';

const checkMessage = fields =>
  assertMessageContent(parseBody(messageSchema, { roomId: ID, clientId: '1', ...fields }));

for (const [label, fields] of Object.entries({
  'a card without text': { kind: 'text', shiftId: ID },
  'a file without a caption': { kind: 'file', mediaUrl: '/media/1', body: '' },
  'text with null media fields': { kind: 'text', body: 'Hi', mediaUrl: null, durationSec: null },
})) {
  test(`${label} is valid`, () => assert.doesNotThrow(() => checkMessage(fields)));
}

for (const [label, field, fields] of [
  ['blank text', 'body', { kind: 'text', body: ' \n ' }],
  ['text over 4,000 characters', 'body', { kind: 'text', body: 'a'.repeat(4001) }],
  ['text with a file', 'mediaUrl', { kind: 'text', body: 'Hi', mediaUrl: '/media/1' }],
  ['a voice note without a file', 'mediaUrl', { kind: 'voice' }],
  ['a file with a shift', 'shiftId', { kind: 'file', mediaUrl: '/media/1', shiftId: ID }],
  ['a level over 100', 'levels', { kind: 'voice', mediaUrl: '/media/1', levels: [101] }],
]) {
  test(`${label} is refused, naming ${field}`, () => {
    assert.throws(
      () => checkMessage(fields),
      error => error.status === 422 && error.details.field === field
    );
  });
}
