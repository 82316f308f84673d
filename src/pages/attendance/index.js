export const ClockButton = () => null;
export const AttendanceNotices = () => null;
export const attendancePages = {};
