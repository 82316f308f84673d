// A "cell" is `{ text, row, column }`. `row` and `column` count from 1, as in a spreadsheet.
import deburr from 'lodash/deburr.js';
import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';

import { assertWithinLimit, IMPORT_LIMITS } from './limits.js';

/** The words of `text`, without letter case, accents or punctuation. */
export const splitWords = text =>
  deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);

/** Equal for texts that differ only in letter case, accents, spaces or punctuation. */
export const toMatchKey = text => splitWords(text).join('') || text;

const toMatchKeys = synonyms => synonyms.split(',').map(toMatchKey);

/** Takes comma-separated synonyms. Returns a function that tells whether a text is one of them. */
export const createSynonymPredicate = synonyms => {
  const keys = toMatchKeys(synonyms);
  return text => keys.includes(toMatchKey(text));
};

/** Takes comma-separated synonyms by name. Returns a function from a text to its name. */
export const createSynonymLookup = synonymsByName => {
  const keysByName = mapValues(synonymsByName, toMatchKeys);
  return text => {
    const key = toMatchKey(text);
    return findKey(keysByName, keys => keys.includes(key));
  };
};

export const toCellRows = rows => {
  assertWithinLimit('too_many_cells', sumBy(rows, 'length'), IMPORT_LIMITS.cellCount);
  return rows.map((texts, rowIndex) =>
    texts.map((text, columnIndex) => ({ text, row: rowIndex + 1, column: columnIndex + 1 }))
  );
};

/** False for a missing or empty cell, and for a placeholder such as "-" or "n/a". */
export const hasValue = cell => Boolean(cell) && !/^([-–—.]*|n\/a)$/i.test(cell.text);

/** True for a formula's error value, such as #REF!, #N/A or #¡VALOR!, also within a joined name. */
export const hasErrorValue = cell =>
  Boolean(cell) && /(^| )#(N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?])( |$)/u.test(cell.text);

export const getCell = (cells, column) =>
  cells[column - 1] ?? { text: '', row: cells[0].row, column };
