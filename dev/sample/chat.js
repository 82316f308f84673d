export const loadSampleChat = async () => {};
