import uuid from 'react-native-uuid';

/** An id for deduplicating resends. It is not cryptographically random. */
export const generateId = () => uuid.v4();
