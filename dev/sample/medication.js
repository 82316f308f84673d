export const loadSampleMedication = async () => {};
