import deburr from 'lodash/deburr.js';
import sortBy from 'lodash/sortBy.js';

const normalizeText = text => deburr(text).toLowerCase();

/** Keeps the items whose text has every word of `searchText`, ignoring case and accents. */
export const filterBySearch = (items, searchText, getText) => {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(item => {
    const text = normalizeText(getText(item));
    return words.every(word => text.includes(word));
  });
};

export const sortByName = records => sortBy(records, record => normalizeText(record.name));
