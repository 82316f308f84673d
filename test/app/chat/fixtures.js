import { randomUUID } from 'node:crypto';

import isMatch from 'lodash/isMatch.js';
import mapValues from 'lodash/mapValues.js';
import times from 'lodash/times.js';

import { attachFiles, changeDraft, sendDraft } from '../../../src/actions/chat/index.js';
import { getLastSeq } from '../../../src/reducers/index.js';
import {
  selectAreRoomsLoaded,
  selectMessages,
  selectOutboxItems,
  selectRooms,
} from '../../../src/selectors/chat/index.js';
import { createMemoryDevice, startApp, waitUntil } from '../support/app.js';
import { createFakeChatServer } from './fakeChatServer.js';

export { waitUntil };

export const PDF = { name: 'checklist.pdf', mime: 'application/pdf', size: 5 * 1024 * 1024 };

export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => {
    Object.assign(deferred, { resolve, reject });
  });
  return deferred;
};

/** Adds files by path, and a recorder and player whose callbacks a test calls. */
const createChatDevice = () => {
  const storedFiles = new Map();
  const writeFile = (path, fields) => {
    storedFiles.set(path, { modifiedAt: Date.now(), ...fields, path });
    return { path, name: fields.name, mime: fields.mime, size: fields.size };
  };
  const listFiles = root =>
    [...storedFiles.values()].filter(({ path }) => `${path}/`.startsWith(`${root}/`));
  const recorder = {
    start: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    stop: jest.fn(async () => {
      const [{ basePath }] = recorder.start.mock.lastCall;
      return writeFile(`${basePath}.m4a`, { name: 'voice.m4a', mime: 'audio/mp4', size: 9000 });
    }),
  };

  return {
    ...createMemoryDevice(),
    storedFiles,
    writeFile,
    recorder,
    player: { play: jest.fn(), seek: jest.fn(), setSpeed: jest.fn(), stop: jest.fn() },
    pickers: { pickDocuments: jest.fn() },
    files: {
      getSize: async path => storedFiles.get(path)?.size ?? null,
      list: async directory => listFiles(directory),
      remove: async root => listFiles(root).forEach(({ path }) => storedFiles.delete(path)),
      move: async (fromPath, toPath) => {
        writeFile(toPath, storedFiles.get(fromPath));
        storedFiles.delete(fromPath);
      },
      open: jest.fn(),
    },
  };
};

/** One phone's API, with every call a mock. Frames of `droppedFrameTypes` never arrive. */
const createPhoneApi = (server, device, droppedFrameTypes) =>
  mapValues(
    {
      ...server.api,
      download: async (userId, { path, filePath }) => {
        device.writeFile(filePath, { ...server.uploads.get(path), sourceUrl: path });
      },
      openSocket: (userId, { onFrame, ...handlers }) =>
        server.api.openSocket(userId, {
          ...handlers,
          onFrame: frame => droppedFrameTypes.has(frame.type) || onFrame(frame),
        }),
    },
    implementation => jest.fn(implementation)
  );

const launchPhone = async (server, room, device) => {
  const droppedFrameTypes = new Set();
  const api = createPhoneApi(server, device, droppedFrameTypes);
  const app = await startApp({ api, device });
  const select = (selector, ...args) => selector(app.getState(), ...args);

  const attachDocuments = files => {
    device.pickers.pickDocuments.mockImplementationOnce(async ({ directory }) =>
      files.map(file => device.writeFile(`${directory}/${randomUUID()}`, file))
    );
    return app.dispatch(attachFiles(room.id, 'pickDocuments'));
  };
  const isCaughtUp = () =>
    select(selectAreRoomsLoaded) &&
    select(selectRooms).every(each => getLastSeq(select(selectMessages, each.id)) === each.lastSeq);

  return {
    ...app,
    api,
    select,
    droppedFrameTypes,
    attachDocuments,
    listMessageField: field => select(selectMessages, room.id).map(message => message[field]),
    waitForCatchUp: () => waitUntil(isCaughtUp),
    waitForSeq: seq => waitUntil(() => getLastSeq(select(selectMessages, room.id)) === seq),
    waitForEmptyOutbox: () => waitUntil(() => select(selectOutboxItems).length === 0),
    waitForSavedText: text =>
      waitUntil(() => device.storedValues.get('chatHistory:0')?.includes(text)),
    sendText: (text, roomId = room.id) => {
      app.dispatch(changeDraft(roomId, { text }));
      return app.dispatch(sendDraft(roomId));
    },
    sendFile: async (file = PDF) => {
      await attachDocuments([file]);
      await app.dispatch(sendDraft(room.id));
    },
    restart: () => {
      app.stop();
      return launchPhone(server, room, device);
    },
    /** Calls `callback` once, between the server's answer to a matching request and its arrival. */
    interceptResponse: (expectedRequest, callback) => {
      api.request.mockImplementation(async (userId, request) => {
        const response = await server.api.request(userId, request);
        if (isMatch(request, expectedRequest)) {
          api.request.mockImplementation(server.api.request);
          callback();
        }
        return response;
      });
    },
  };
};

/** A server with one room of two nurses, Ana and Ben. `post` writes there as Ana. */
export const createChatFixture = () => {
  const server = createFakeChatServer();
  const [ana, ben] = ['Ana', 'Ben'].map(name => server.addUser('nurse', { name }));
  const room = server.addRoom([ana, ben]);
  const post = fields => server.postMessage(ana.id, { roomId: room.id, body: 'Hello', ...fields });

  return {
    server,
    ana,
    ben,
    room,
    post,
    postMany: count => times(count, () => post({ body: `Message ${room.messages.length + 1}` })),
    postVoiceNote: async () => {
      const file = { name: 'voice.m4a', mime: 'audio/mp4', size: 9000 };
      const { url, mime } = await server.api.upload(ana.id, { file });
      return post({ kind: 'voice', body: null, mediaUrl: url, mediaMime: mime, durationSec: 30 });
    },
    startPhone: async user => {
      const phone = await launchPhone(server, room, createChatDevice());
      await phone.signInAs(user);
      await phone.waitForCatchUp();
      return phone;
    },
  };
};
