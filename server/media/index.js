import { mkdir } from 'node:fs/promises';

export const createMediaStore = async directory => {
  await mkdir(directory, { recursive: true });
  return { directory };
};
