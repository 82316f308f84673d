import { generateId } from '../../../src/utilities/index.js';
import { writeBlob } from './files.js';

const openFileInput = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });

const copyFile = async (directory, file) => {
  const path = `${directory}/${generateId()}`;
  const mime = file.type || 'application/octet-stream';
  // A File only refers to the original, which may change or be deleted.
  await writeBlob(path, new Blob([await file.arrayBuffer()], { type: mime }));
  return { path, name: file.name, mime, size: file.size };
};

const pickFiles = async (directory, attributes) =>
  Promise.all((await openFileInput(attributes)).map(file => copyFile(directory, file)));

export const pickers = {
  pickDocuments: ({ directory, multiple = false }) => pickFiles(directory, { multiple }),
  pickPhotos: ({ directory }) => pickFiles(directory, { accept: 'image/*', multiple: true }),
  takePhoto: ({ directory }) => pickFiles(directory, { accept: 'image/*', capture: 'environment' }),
};
