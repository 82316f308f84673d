import truncate from 'lodash/truncate.js';

import { filterBySearch } from '../../utilities/index.js';

const MAX_EXCERPT_LENGTH = 120;
const LEADING_WORD_COUNT = 4;

/** Shortens a long `text` to the part that holds the first word of `query`. */
export const getExcerpt = (text, query) => {
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  const words = text.split(' ');
  const [firstMatch] = filterBySearch(words, query.split(' ')[0], word => word);
  const startIndex = Math.max(0, words.indexOf(firstMatch) - LEADING_WORD_COUNT);
  const excerpt = `${startIndex > 0 ? '…' : ''}${words.slice(startIndex).join(' ')}`;
  return truncate(excerpt, { length: MAX_EXCERPT_LENGTH, omission: '…', separator: ' ' });
};
