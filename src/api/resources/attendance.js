export const attendanceResources = [];
