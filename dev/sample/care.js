export const loadSampleCare = async () => {};
