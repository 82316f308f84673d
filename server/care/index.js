export const createCareArea = () => ({ routes: [] });
