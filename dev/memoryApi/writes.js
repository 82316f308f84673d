import { departmentSchema } from '../../domain/accounts/index.js';

/** The POST routes. `prepare(context, body)` applies the rules and returns the record to store. */
export const WRITES = {
  departments: {
    permission: 'facility.manage',
    schema: departmentSchema,
    prepare: (context, body) => body,
  },
};
