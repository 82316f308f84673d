export const createSchedulingArea = () => ({ routes: [] });
