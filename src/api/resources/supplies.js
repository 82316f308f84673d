export const supplyResources = [];
