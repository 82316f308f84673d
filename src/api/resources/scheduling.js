export const schedulingResources = [];
