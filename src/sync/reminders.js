export const startReminders = () => {};
