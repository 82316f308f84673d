export const createSuppliesArea = () => ({ routes: [] });
