export const chatProcesses = [];
