export const createChatArea = () => ({ routes: [] });
