import { addDays } from '../../../domain/index.js';

export const careResources = [
  { name: 'residents', getWorkingSet: () => [{ status: 'active' }] },
  { name: 'care-plans', getWorkingSet: () => [{ status: 'active' }] },
  { name: 'interventions', getWorkingSet: () => [{ activeOnly: true }] },
  {
    name: 'intervention-logs',
    getWorkingSet: ({ today }) => [{ from: addDays(today, -1) }, { latest: true }],
  },
  { name: 'appointments', getWorkingSet: ({ today }) => [{ from: today, to: addDays(today, 31) }] },
];
