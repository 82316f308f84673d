export const medicationResources = [];
