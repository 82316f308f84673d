export const careResources = [];
