// A substring scan in list order. On the full code set, a scoring search library needs hundreds of
// milliseconds for a short prefix, and its scores do not put the common codes first.
import deburr from 'lodash/deburr.js';
import partition from 'lodash/partition.js';

const MAX_RESULT_COUNT = 50;

// The letter that a British spelling adds: anaemia, oedema, tumour.
const BRITISH_LETTER_PATTERN = /a(?=e)|o(?=e(?!s?\b))|(tumo|behavio)u/g;
const NEGATED_CLAUSE_PATTERN = / without [^|]*/;

const normalizePhrase = text =>
  deburr(text)
    .toLowerCase()
    .replace(/[.'’]/g, '')
    .replace(BRITISH_LETTER_PATTERN, '$1')
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .trim();

/** `rows` are `[code, title, ...terms]`, the most common first. */
export const createDiagnosisIndex = rows =>
  rows.map(row => {
    const phrases = `| ${row.map(normalizePhrase).join(' | ')} |`;
    const affirmedPhrases = phrases.replace(NEGATED_CLAUSE_PATTERN, ' ');
    return { code: row[0], title: row[1], phrases, affirmedPhrases };
  });

/**
 * Lists the `{ code, title }` of entries in which each word of `searchText` begins a word, in list
 * order. An entry whose code, title or term equals `searchText` moves to the start, and one that
 * matches only in a negated clause, such as "without angina", moves to the end.
 */
export const searchDiagnoses = (index, searchText) => {
  const phrase = normalizePhrase(searchText);
  const exactPhrase = `| ${phrase} |`;
  // Without its final s, a plural is a prefix of both forms.
  const prefixes = phrase.split(' ').map(word => ` ${word.replace(/(...)s$/, '$1')}`);
  const hasPrefixes = text => prefixes.every(prefix => text.includes(prefix));

  const matches = index.filter(({ phrases }) => hasPrefixes(phrases));
  const [exact, partial] = partition(matches, ({ phrases }) => phrases.includes(exactPhrase));
  const [negated, affirmed] = partition(
    partial,
    ({ phrases, affirmedPhrases }) => affirmedPhrases !== phrases && !hasPrefixes(affirmedPhrases)
  );
  return exact
    .concat(affirmed, negated)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ code, title }) => ({ code, title }));
};
