import { createSelector } from '@reduxjs/toolkit';

export const selectRecordsById = (state, resource) => state.records[resource].entities.byId;

export const selectRecord = (state, resource, id) => selectRecordsById(state, resource)[id];

/** A table's records in no particular order. The array is stable while the table is unchanged. */
export const selectRecords = createSelector([selectRecordsById], byId => Object.values(byId));

/** False until the resource's working set has been pulled once since sign-in. */
export const selectIsLoaded = (state, resource) => state.records[resource].isLoaded;
