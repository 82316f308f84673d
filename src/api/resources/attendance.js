import { getPayPeriod } from '../../../domain/attendance/index.js';
import { addDays, hasPermission } from '../../../domain/index.js';

const listReviewerQueries = (user, query) =>
  hasPermission(user, 'timesheets.review') ? [query] : [];

export const attendanceResources = [
  {
    name: 'time-entries',
    getWorkingSet: ({ user, facility, today }) => [
      // The extra day holds a night that ends on the period's first morning.
      { userId: user.id, from: addDays(getPayPeriod(facility, today).from, -1) },
      { userId: user.id, latest: true },
      ...listReviewerQueries(user, { flagged: true }),
    ],
  },
  {
    name: 'timesheets',
    getWorkingSet: ({ user, today }) => [
      { date: today },
      { status: 'returned' },
      ...listReviewerQueries(user, { status: 'submitted', all: true }),
    ],
  },
  {
    name: 'punches',
    getWorkingSet: ({ user }) => listReviewerQueries(user, { needsReview: true }),
  },
];
