import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const candidates = process.env.PATH.split(delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => join(directory, name))
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
};

/** Playwright's launch options for the installed Chromium, with a synthetic microphone. */
export const getLaunchOptions = (extraArgs = []) => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic', ...extraArgs],
});
