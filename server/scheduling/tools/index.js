import { revokeCalendarFeed } from './calendarFeeds.js';
import { rotaToolRoutes } from './routes.js';

export { formatCsv } from './csv.js';

export const createRotaToolsArea = () => ({
  routes: rotaToolRoutes,
  hooks: {
    onUserChange: async (context, { before, after }) => {
      if (before?.active && !after.active) await revokeCalendarFeed(context, after.id);
    },
  },
});
