export const createRotaToolsArea = () => ({ routes: [] });
