import { randomUUID } from 'node:crypto';

import cloneDeep from 'lodash/cloneDeep.js';
import memoize from 'lodash/memoize.js';

import { createNotFoundError } from '../../domain/index.js';

/** Records by resource and id. `onChange(resource, id)` follows each write. */
export const createMemoryDatabase = onChange => {
  const getTable = memoize(() => new Map());
  const findRecord = (resource, id) => cloneDeep(getTable(resource).get(id));

  return {
    findRecord,
    listRecords: resource => cloneDeep([...getTable(resource).values()]),
    getRecord: (resource, id) => {
      const record = findRecord(resource, id);
      if (!record) throw createNotFoundError(resource, id);
      return record;
    },
    saveRecord: (resource, { id = randomUUID(), ...fields }) => {
      getTable(resource).set(id, cloneDeep({ id, ...fields }));
      onChange(resource, id);
      return findRecord(resource, id);
    },
  };
};
