import { readFixture, uploadFile } from '../../server/chat/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { createWard, enterRoom, getBubble, openRoomPhones, postMessages } from './steps.js';

const PAUSE_MS = 3000;

const readPlayer = ({ page }, property) =>
  page.evaluate(name => document.querySelector('audio')?.[name] ?? 0, property);

/** The length and peak amplitude of the audio that is playing. */
const decodePlayingAudio = ({ page }) =>
  page.evaluate(async () => {
    const response = await fetch(document.querySelector('audio').src);
    const audio = await new AudioContext().decodeAudioData(await response.arrayBuffer());
    const peak = audio.getChannelData(0).reduce((max, sample) => Math.max(max, sample), 0);
    return { duration: audio.duration, peak };
  });

const waitForTimer = ({ page }, time) =>
  page.waitForFunction(
    expected => document.querySelector('[role=timer]')?.textContent >= expected,
    time,
    { polling: 100, timeout: 60_000 }
  );

const waitForPosition = (phone, seconds) =>
  expect.poll(() => readPlayer(phone, 'currentTime'), { intervals: [50] }).toBeGreaterThan(seconds);

/** Resolves to a function that returns the time of the page's next `type` event, once it fires. */
const observeEvent = async ({ page }, type) => {
  const handle = await page.evaluateHandle(eventType => {
    const { promise, resolve } = Promise.withResolvers();
    document.addEventListener(eventType, () => resolve(Date.now()), { capture: true });
    return { promise };
  }, type);
  return () => handle.evaluate(({ promise }) => promise);
};

const seekToFraction = async (slider, fraction) => {
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
};

const uploadVoiceNote = async (client, body) => {
  const bytes = await readFixture('voice-30s.m4a');
  const { url } = await uploadFile(client, bytes, { name: 'voice.m4a', kind: 'voice' });
  return { kind: 'voice', mediaUrl: url, body };
};

test('a 30-second voice note plays for a colleague within 5 seconds of sending', async ({
  server,
  openPhone,
}) => {
  const { ines, wen } = await createWard(server);
  const [sender, listener] = await openRoomPhones(openPhone, [ines, wen]);

  await sender.tap('Record a voice note');
  await waitForTimer(sender, '0:05');
  await checkScreen(sender, 'chat-recording');
  const getSentAt = await observeEvent(sender, 'click');
  const getPlayedAt = await observeEvent(listener, 'playing');
  await waitForTimer(sender, '0:30');
  await Promise.all([sender.tap('Send'), listener.tap('Play the voice note')]);
  await waitForPosition(listener, 0);
  expect((await getPlayedAt()) - (await getSentAt())).toBeLessThan(5000);

  const { duration, peak } = await decodePlayingAudio(listener);
  expect(duration).toBeGreaterThan(29);
  expect(peak).toBeGreaterThan(0.05);
  await checkScreen(listener, 'chat-voice-playing');
});

test('a pause adds nothing to the file or to the length on the bubble', async ({
  server,
  openPhone,
}) => {
  const { ines, listMessages } = await createWard(server);
  const [phone] = await openRoomPhones(openPhone, [ines]);

  const startedAt = Date.now();
  await phone.tap('Record a voice note');
  await waitForTimer(phone, '0:01');
  await phone.tap('Pause');
  await phone.expectText('Paused');
  // The pause is this test's input.
  await phone.page.waitForTimeout(PAUSE_MS);
  await phone.tap('Resume');
  await waitForTimer(phone, '0:03');
  await phone.tap('Stop');
  await phone.expectText(/^Not sent yet/);
  const maxSeconds = Math.ceil((Date.now() - startedAt - PAUSE_MS) / 1000);
  await checkScreen(phone, 'chat-voice-draft');
  const waitForPlayback = await observeEvent(phone, 'playing');
  await phone.tap('Play the voice note');
  await waitForPlayback();
  await phone.tap('Send');

  const footerText = await phone.getByText(/0:\d\d · \d\d:\d\d · Sent/).innerText();
  const shownSeconds = Number(footerText.match(/0:(\d\d) ·/)[1]);
  const [{ durationSec }] = await listMessages();
  expect(durationSec).toBeGreaterThanOrEqual(2);
  expect(durationSec).toBeLessThanOrEqual(maxSeconds);
  expect(Math.abs(durationSec - shownSeconds)).toBeLessThanOrEqual(1);
});

test('a listener seeks, speeds up, continues offline after a reload and hears the next note', async ({
  server,
  openPhone,
}) => {
  const { ines, wen, room } = await createWard(server);
  const notes = [await uploadVoiceNote(ines, 'First'), await uploadVoiceNote(ines, 'Second')];
  await postMessages(ines, room, notes);
  const [phone] = await openRoomPhones(openPhone, [wen]);
  const [first, second] = notes.map(({ body }) => getBubble(phone, body));

  await first.getByRole('button', { name: 'Play the voice note' }).click();
  await waitForPosition(phone, 0);
  await seekToFraction(first.getByRole('slider'), 0.6);
  await waitForPosition(phone, 17.5);
  await phone.tap('Pause the voice note');
  await expect(first).not.toContainText('Not played');
  await expect(second).toContainText('Not played');

  phone.relay.disconnect();
  await expect(phone.getByRole('button', 'Sync: Offline')).toBeVisible();
  await phone.page.reload();
  await enterRoom(phone);
  await first.getByRole('button', { name: 'Play the voice note' }).click();
  await waitForPosition(phone, 17.5);
  await phone.tap('Speed: 1×');
  await expect.poll(() => readPlayer(phone, 'playbackRate')).toBe(1.5);

  await seekToFraction(first.getByRole('slider'), 0.95);
  await expect(second.getByRole('button', { name: 'Pause the voice note' })).toBeVisible();
  await expect(second).toContainText(/0:\d\d \/ 0:30/);
});

test('a refused microphone explains how to allow it', async ({ server, openPhone }) => {
  const { ines } = await createWard(server);
  const phone = await enterRoom(await openPhone(ines, { permissions: [] }));
  await phone.tap('Record a voice note');
  await phone.expectText(/turn on Microphone/);
  await checkScreen(phone, 'chat-microphone-refused');
});
