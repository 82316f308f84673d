export const createMedicationArea = () => ({ routes: [] });
