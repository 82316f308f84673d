import deburr from 'lodash/deburr.js';

// Longer runs are split, because PostgreSQL limits the size of a lexeme.
const TERM_PATTERN = /[\p{L}\p{N}]{1,100}/gu;

/** The distinct words of `text`, in lower case and without accents. */
export const listSearchTerms = text => {
  const plainText = deburr(text.normalize('NFKD').replace(/\p{M}/gu, '')).toLowerCase();
  return [...new Set(plainText.match(TERM_PATTERN))];
};

/** A tsquery that matches when each word of `text` starts some term. */
export const toPrefixQuery = text =>
  listSearchTerms(text)
    .map(term => `'${term}':*`)
    .join(' & ');
