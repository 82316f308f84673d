import deburr from 'lodash/deburr.js';

// Letters outside ASCII stay in a word, so that a name in another script matches itself.
const WORD_PATTERN = /[a-z\u0370-\u1fff\u3040-\ud7ff]+|\d+/g;
const DOTTED_INITIAL_PATTERN = /\b([a-z])\./g;

// Shorter names of unrelated drugs are too often one letter apart.
const MIN_FUZZY_LENGTH = 6;

// Equates sulpha and sulfa, amoxycillin and amoxicilin, plurals, and the Spanish eritromicina.
const normalizeSpelling = word =>
  word
    .replace(/ph/g, 'f')
    .replace(/([ct])h/g, '$1')
    .replace(/y/g, 'i')
    .replace(/([a-z])\1/g, '$1')
    .replace(/(...)s$/, '$1')
    .replace(/(.{5})[aeo]$/, '$1');

/** The words of `text`, each in a normalized spelling. */
export const listWords = text => {
  const plainText = deburr(text).toLowerCase().replace(DOTTED_INITIAL_PATTERN, '$1');
  return (plainText.match(WORD_PATTERN) ?? []).map(normalizeSpelling);
};

/** Whether one insertion, deletion, substitution or transposition turns `word` into `name`. */
export const isMisspelling = (word, name) => {
  if (name.length < MIN_FUZZY_LENGTH || Math.abs(word.length - name.length) > 1) return false;
  let index = 0;
  while (index < word.length && word[index] === name[index]) index += 1;
  const hasEqualSuffixes = (wordOffset, nameOffset) =>
    word.slice(index + wordOffset) === name.slice(index + nameOffset);
  const isTransposed = word[index] === name[index + 1] && word[index + 1] === name[index];
  return (
    hasEqualSuffixes(0, 1) ||
    hasEqualSuffixes(1, 0) ||
    hasEqualSuffixes(1, 1) ||
    (isTransposed && hasEqualSuffixes(2, 2))
  );
};
