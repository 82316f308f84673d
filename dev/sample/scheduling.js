export const loadSampleScheduling = async () => {};
