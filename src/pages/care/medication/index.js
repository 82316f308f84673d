export const DosesDueTile = () => null;
export const MarTab = () => null;
export const medicationPages = {};
