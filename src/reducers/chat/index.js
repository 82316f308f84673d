export const savedChatSlices = [];
export const unsavedChatSlices = [];
