const NO_MESSAGES = [];

export const selectUnsentMessages = () => NO_MESSAGES;

export const selectUnreadCount = () => 0;
