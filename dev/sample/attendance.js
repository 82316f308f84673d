export const loadSampleAttendance = async () => {};
