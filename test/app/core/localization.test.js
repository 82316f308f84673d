import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { i18n, TOPICS } from '../../../src/localization/index.js';

const entries = TOPICS.flatMap(Object.entries);
const keys = entries.map(([key]) => key);

const readSources = directory =>
  readdirSync(directory, { recursive: true })
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(join(directory, path), 'utf8'))
    .join('\n');

const listMatches = (text, pattern) =>
  [...new Set(Array.from(text.matchAll(pattern), match => match[1]))].sort();

test('no key is defined in two files', () => {
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every string has a Spanish text with the same placeholders', () => {
  const listPlaceholders = text => listMatches(text, /{{(\w+)/g).join();
  const mismatches = entries.filter(
    ([, { en, es }]) => !es || listPlaceholders(en) !== listPlaceholders(es)
  );
  expect(mismatches).toEqual([]);
});

test('every literal key in the app has a string', () => {
  const usedKeys = listMatches(readSources('src'), /\bt\(\s*'([^']+)'/g);
  expect(usedKeys.filter(key => !i18n.exists(key, { count: 1 }))).toEqual([]);
});

test('every error code has a string', () => {
  const sources = ['domain', 'server', 'src'].map(readSources).join('\n');
  const codes = listMatches(sources, /(?:ApiError\(\s*\d+,|status: \d+,\s*code:)\s*'(\w+)'/g);
  expect(codes.filter(code => !i18n.exists(`errors.${code}`, { count: 1 }))).toEqual([]);
});
