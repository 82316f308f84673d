import { createStore, del, delMany, entries, get, keys, set } from 'idb-keyval';

const fileStore = createStore('wardlark-files', 'files');

export const writeBlob = (path, blob) => set(path, { blob, modifiedAt: Date.now() }, fileStore);

const findBlob = async path => (await get(path, fileStore))?.blob;

const readBlob = async path => {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`No file at ${path}`);
  return blob;
};

const fetchBlob = async (url, headers) => {
  const response = await fetch(url, { headers });
  const isApiResponse = response.headers.has('x-wardlark-time');
  return { status: isApiResponse ? response.status : 0, blob: await response.blob() };
};

export const files = {
  getUri: async path => URL.createObjectURL(await readBlob(path)),

  getSize: async path => (await findBlob(path))?.size ?? null,

  list: async directory =>
    (await entries(fileStore))
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, { blob, modifiedAt }]) => ({ path, size: blob.size, modifiedAt })),

  move: async (fromPath, toPath) => {
    await writeBlob(toPath, await readBlob(fromPath));
    await del(fromPath, fileStore);
  },

  remove: async path => {
    const paths = await keys(fileStore);
    await delMany(
      paths.filter(each => each === path || each.startsWith(`${path}/`)),
      fileStore
    );
  },

  download: async (url, headers, path) => {
    const { status, blob } = await fetchBlob(url, headers).catch(() => ({ status: 0 }));
    if (status === 200) await writeBlob(path, blob);
    return status;
  },

  // Percent-encoded, as React Native's FormData sends a file name.
  createFormPart: async ({ path, name, mime }) =>
    new File([await readBlob(path)], encodeURIComponent(name), { type: mime }),

  open: async ({ path, name }) => {
    const href = URL.createObjectURL(await readBlob(path));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
