import { createAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';

import { signedIn, signedOut } from './session.js';

/** `{ resource, records, removedIds }` from the response to this phone's own write. */
export const recordsWritten = createAction('records/written');
export const fetchStarted = createAction('records/fetchStarted');
/**
 * `{ resource, records, transientRecords, requestedIds, isComplete }`. Transient records are not
 * saved. A record is removed if it was requested, or the fetch is complete, and it did not return.
 */
export const fetchSucceeded = createAction('records/fetchSucceeded');

// `writtenIds` were written after the running fetch started, so its result is older for them.
const EMPTY_TABLE = { entities: { byId: {}, transientIds: {} }, isLoaded: false, writtenIds: [] };

// Keeping equal values keeps memoized selectors valid and avoids rewriting storage.
const keepIfEqual = (previous, next) => (isEqual(previous, next) ? previous : next);

const mergeEntities = (entities, { records = [], transientRecords = [], removedIds = [] }) => {
  const byId = { ...entities.byId };
  const transientIds = { ...entities.transientIds };
  for (const id of removedIds) {
    delete byId[id];
    delete transientIds[id];
  }
  for (const record of transientRecords) {
    if (!byId[record.id]) transientIds[record.id] = true;
    byId[record.id] = keepIfEqual(entities.byId[record.id], record);
  }
  for (const record of records) {
    delete transientIds[record.id];
    byId[record.id] = keepIfEqual(entities.byId[record.id], record);
  }
  return keepIfEqual(entities, { byId: keepIfEqual(entities.byId, byId), transientIds });
};

const applyWrite = (table, { records = [], removedIds = [] }) => ({
  ...table,
  entities: mergeEntities(table.entities, { records, removedIds }),
  writtenIds: [...table.writtenIds, ...removedIds, ...records.map(({ id }) => id)],
});

const applyFetch = (
  table,
  { records = [], transientRecords = [], requestedIds = [], isComplete = false }
) => {
  const writtenIds = new Set(table.writtenIds);
  const coveredIds = isComplete ? Object.keys(table.entities.byId) : requestedIds;
  const entities = mergeEntities(table.entities, {
    removedIds: coveredIds.filter(id => !writtenIds.has(id)),
    records: records.filter(({ id }) => !writtenIds.has(id)),
    transientRecords: transientRecords.filter(({ id }) => !writtenIds.has(id)),
  });
  return { ...table, entities, isLoaded: table.isLoaded || isComplete };
};

/** The entity table of one resource. It avoids Immer, whose proxies are slow on large tables. */
export const createTableReducer = resource => (table, action) => {
  if (!table || signedIn.match(action) || signedOut.match(action)) return EMPTY_TABLE;
  if (action.payload?.resource !== resource) return table;
  if (recordsWritten.match(action)) return applyWrite(table, action.payload);
  if (fetchStarted.match(action)) return { ...table, writtenIds: [] };
  if (fetchSucceeded.match(action)) return applyFetch(table, action.payload);
  return table;
};
