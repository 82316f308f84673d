import { addDays } from '../../../domain/index.js';

const listCommonQueries = ({ today }) => [{ from: addDays(today, -1) }, { needsReview: true }];

export const medicationResources = [
  { name: 'med-orders', getWorkingSet: listCommonQueries },
  {
    name: 'mar-entries',
    getWorkingSet: session => [...listCommonQueries(session), { lastGiven: true }],
  },
];
