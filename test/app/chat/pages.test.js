import '@shopify/flash-list/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ApiError } from '../../../domain/index.js';
import { changeDraft } from '../../../src/actions/chat/index.js';
import { App } from '../../../src/App.js';
import { LatestButton } from '../../../src/pages/chat/conversation/LatestButton.js';
import { renderWidget, SCREEN_METRICS } from '../support/render.js';
import { createChatFixture, createDeferred } from './fixtures.js';

const SETTLE_MS = 1000;

jest.useFakeTimers();

let chat;
let phone;

const runTimers = () => act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));

const startPhone = async () => {
  [phone] = await Promise.all([chat.startPhone(chat.ben), runTimers()]);
};

beforeEach(async () => {
  chat = createChatFixture();
  chat.server.database.saveRecord('users', { ...chat.ana, phone: '07700 900123' });
  await startPhone();
});

const pressElement = async element => {
  fireEvent.press(element);
  await runTimers();
};

const openChats = async () => {
  render(<App device={phone.device} store={phone.store} initialMetrics={SCREEN_METRICS} />);
  await runTimers();
  await pressElement(screen.getByText('Chats'));
};

const openRoom = async (label = /^Mrs Hall,/) => {
  await openChats();
  await pressElement(screen.getByLabelText(label));
};

test('cancelling an upload in flight asks before its file is deleted', async () => {
  phone.api.upload.mockImplementation((userId, { onProgress }) => {
    onProgress(0.5);
    return createDeferred().promise;
  });
  await phone.sendFile();
  await openRoom();
  expect(screen.getByText('Sending · 2.5 of 5 MB')).toBeOnTheScreen();
  await pressElement(screen.getByLabelText('Cancel sending'));
  expect(screen.getByText('Discard this message?')).toBeOnTheScreen();
  expect(phone.device.storedFiles.size).toBe(1);
});

test('an upload that is cut off shows as pending', async () => {
  phone.api.upload.mockImplementation(async (userId, { onProgress }) => {
    onProgress(0.5);
    throw new ApiError(0, 'offline', 'Connection reset');
  });
  await phone.sendFile();
  await openRoom();
  expect(screen.getByTestId('message')).toHaveTextContent(/Pending/);
});

test('an upload that the server cannot store shows why it is pending', async () => {
  phone.api.upload
    .mockRejectedValueOnce(new ApiError(507, 'storage_unavailable', 'Disk full'))
    .mockReturnValue(createDeferred().promise);
  await phone.sendFile();
  await openRoom();
  expect(screen.getByText(/^The server cannot store files/)).toBeOnTheScreen();
});

test("a room's row previews an unread message rather than an older refused file", async () => {
  phone.api.upload.mockRejectedValue(new ApiError(422, 'media_unsupported', 'Unknown codec'));
  await phone.sendFile();
  await runTimers();
  chat.post({ body: 'Fall in room 4' });
  await openChats();
  expect(screen.getByText('Ana: Fall in room 4')).toBeOnTheScreen();
});

test('the sync sheet does not count a refused message as waiting', async () => {
  phone.api.upload.mockRejectedValue(new ApiError(422, 'media_unsupported', 'Unknown codec'));
  await phone.sendFile();
  await openChats();
  await pressElement(screen.getByLabelText(/^Sync:/));
  expect(screen.getByText(/^A message was not sent/)).toBeOnTheScreen();
  expect(screen.queryByText(/waiting to be sent/)).toBeNull();
});

describe('discarding a pending message', () => {
  const pressCancel = async () => {
    await openRoom();
    await pressElement(screen.getByText('Wrong room'));
    await pressElement(screen.getByText('Cancel sending'));
  };

  test('says that one queued offline has not been sent', async () => {
    phone.device.setNetwork(false);
    await phone.sendText('Wrong room');
    await pressCancel();
    expect(screen.getByText(/^It has not been sent/)).toBeOnTheScreen();
  });

  test('says that one whose ack is lost may have arrived', async () => {
    phone.droppedFrameTypes.add('message.ack').add('message.new');
    await phone.sendText('Wrong room');
    await pressCancel();
    expect(screen.getByText(/^It may already have reached/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(() => {
    chat.post({ body: 'The hoist is out of use' });
    chat.post({ body: 'Lunch is late' });
    phone.device.setNetwork(false);
    phone.api.request.mockRejectedValue(new ApiError(0, 'offline', 'No response'));
  });

  test('the room list marks an unsent message as pending', async () => {
    await phone.sendText('Thanks');
    await openChats();
    expect(screen.getByLabelText(/Pending, You: Thanks$/)).toBeOnTheScreen();
  });

  test("an urgent message leads to the members' call buttons", async () => {
    phone.dispatch(changeDraft(chat.room.id, { urgent: true }));
    await phone.sendText('Fall in room 4');
    await openRoom();
    await pressElement(screen.getByText(/^You are offline/));
    expect(screen.getByLabelText('Call Ana')).toBeOnTheScreen();
  });

  test('search finds the messages that are on the phone', async () => {
    await openChats();
    await pressElement(screen.getByLabelText('Search messages'));
    fireEvent.changeText(screen.getByPlaceholderText('Search messages'), 'HOIST');
    await runTimers();
    expect(screen.getByText('The hoist is out of use')).toBeOnTheScreen();
    expect(screen.queryByText('Lunch is late')).toBeNull();
  });
});

test('a direct room says when the colleague has been deactivated', async () => {
  Object.assign(chat.room, { kind: 'direct', name: null });
  chat.server.database.saveRecord('users', { ...chat.ana, active: false });
  await startPhone();
  await openRoom(/^Ana,/);
  expect(screen.getByText('Account deactivated')).toBeOnTheScreen();
});

test("an urgent message's sheet lets a recipient acknowledge it", async () => {
  const { id } = chat.post({ body: 'Fall in room 4', urgent: true });
  await openRoom();
  await pressElement(screen.getByText('Fall in room 4'));
  const [, sheetButton] = screen.getAllByText('Acknowledge', { includeHiddenElements: true });
  await pressElement(sheetButton);
  expect(phone.api.request).toHaveBeenCalledWith(
    chat.ben.id,
    expect.objectContaining({ path: `/chat-messages/${id}/acknowledge` })
  );
});

test('one unread message that stays below the viewport gets a button', async () => {
  renderWidget(<LatestButton hiddenRowCount={1} unreadCount={1} />, phone);
  expect(screen.queryByText('1 unread')).toBeNull();
  await runTimers();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});
