export const createAttendanceArea = () => ({ routes: [] });
