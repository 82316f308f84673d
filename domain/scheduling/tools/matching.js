import memoize from 'lodash/memoize.js';

import { ROLES } from '../../index.js';
import { createSynonymLookup, hasValue, splitWords, toMatchKey } from './cells.js';
import { ANSWERS } from './schemas.js';

export const findRole = createSynonymLookup({
  admin: 'administrator, admin, administrador, administradora, administracion',
  manager:
    'manager, home manager, deputy manager, unit manager, scheduler, gerente, responsable, supervisor, supervisora',
  nurse:
    'nurse, registered nurse, staff nurse, senior nurse, charge nurse, rn, rgn, rmn, lpn, lvn, enfermera, enfermero, enfermeria',
  care_staff:
    'care staff, carer, senior carer, care assistant, senior care assistant, care worker, caregiver, healthcare assistant, support worker, hca, cna, auxiliar, cuidador, cuidadora, gerocultor, gerocultora, personal de cuidados',
});

const toSortedWords = text => splitWords(text).sort().join(' ');

const hasPrefixes = (words, prefixes) =>
  prefixes.length > 0 && prefixes.every(prefix => words.some(word => word.startsWith(prefix)));

/**
 * Returns `matchName(text)` over `records`. Its result has `record` when exactly one has that whole
 * name, in any word order. `candidates` are the records that `text` names or could abbreviate.
 */
export const createNameMatcher = records => {
  const entries = records.map(record => ({
    record,
    words: splitWords(record.name),
    sortedWords: toSortedWords(record.name),
    matchKey: toMatchKey(record.name),
  }));
  const filterRecords = predicate => entries.filter(predicate).map(entry => entry.record);

  return memoize(text => {
    const words = splitWords(text);
    const sortedWords = toSortedWords(text);
    const matchKey = toMatchKey(text);
    const wholeMatches = [
      filterRecords(entry => entry.record.name.toLowerCase() === text.toLowerCase()),
      filterRecords(entry => entry.matchKey === matchKey),
      filterRecords(entry => words.length > 1 && entry.sortedWords === sortedWords),
    ].find(matches => matches.length > 0);
    if (wholeMatches) {
      return {
        record: wholeMatches.length === 1 ? wholeMatches[0] : null,
        candidates: wholeMatches,
      };
    }
    const isSimilar = entry =>
      hasPrefixes(entry.words, words) ||
      hasPrefixes(words, entry.words) ||
      entry.words.map(word => word[0]).join('') === matchKey;
    return { record: null, candidates: filterRecords(isSimilar) };
  });
};

const suggestAnswer = (candidateIds, extraOptions) => {
  if (candidateIds.length === 0 && extraOptions.includes(ANSWERS.CREATE)) return ANSWERS.CREATE;
  return candidateIds.length === 1 ? candidateIds[0] : undefined;
};

/**
 * Returns `resolveId(cell)`: the id of the record that the cell names, or else the answer to a
 * question of `kind`. That answer is a record's id, one of `extraOptions`, or null.
 */
export const createIdResolver = (review, kind, records, extraOptions = []) => {
  const matchName = createNameMatcher(records);
  const allIds = records.map(record => record.id);
  return cell => {
    const { record, candidates } = matchName(cell.text);
    if (record) return record.id;
    const candidateIds = candidates.map(candidate => candidate.id);
    return review.askQuestion(kind, cell, {
      options: [...candidateIds, ...extraOptions, ANSWERS.SKIP],
      otherOptions: allIds,
      suggestion: suggestAnswer(candidateIds, extraOptions),
    });
  };
};

/** Asks which role a row's `role` cell means. Rows that give none share one question. */
export const askForRole = (review, { role, name }) => {
  const cell = hasValue(role) ? role : { ...(role ?? name), text: '' };
  return review.askQuestion('role', cell, { options: [...ROLES, ANSWERS.SKIP] });
};
