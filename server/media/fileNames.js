import { getFileExtension } from '../../domain/chat/index.js';

const MAX_NAME_LENGTH = 150;
const DEFAULT_NAME = 'file';
// Control characters, and the direction overrides that can disguise an extension.
const HIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

// React Native percent-encodes a part's file name. Other clients send it as it is.
const decodeName = name => {
  if (/[^\x21-\x7e]/.test(name)) return name;
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
};

/** The name to show for an uploaded file. Shortening it keeps the extension. */
export const normalizeFileName = (statedName = '') => {
  const baseName = decodeName(statedName).split(/[/\\]/).at(-1);
  const name = baseName.replace(HIDDEN_CHARACTER_PATTERN, '').normalize('NFC').trim();
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name || DEFAULT_NAME;
  const extension = getFileExtension(name);
  return characters.slice(0, MAX_NAME_LENGTH - extension.length).join('') + extension;
};
