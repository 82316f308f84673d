export const linkRoutes = [];
