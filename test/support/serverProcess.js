import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createHttpClient, waitUntil } from './server.js';

/**
 * Runs `npm run server`'s script as another process on the test server's database and media.
 * With `maxFileBlocks`, the kernel fails its writes past that many 512-byte blocks of a file.
 */
export const startServerProcess = async (
  { settings },
  environment = {},
  { maxFileBlocks } = {}
) => {
  const script = `${maxFileBlocks ? `ulimit -f ${maxFileBlocks};` : ''} exec "$0" server/main.js`;
  const child = spawn('sh', ['-c', script, process.execPath], {
    env: { ...process.env, ...settings, PORT: 0, ...environment },
  });
  const exited = once(child, 'exit');
  let output = '';
  const appendOutput = chunk => {
    output += chunk;
  };
  child.stdout.on('data', appendOutput);
  child.stderr.on('data', appendOutput);

  const [, url] = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited: ${output}`);
    return output.match(/listening on (\S+)/);
  }, 60_000);

  return {
    url,
    pid: child.pid,
    getOutput: () => output,
    /** The same person's HTTP client, for this process. */
    connect: ({ accessToken }) => createHttpClient(url, accessToken),
    /** Resolves to the exit code. */
    stop: async (signal = 'SIGKILL') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
