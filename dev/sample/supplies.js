export const loadSampleSupplies = async () => {};
