import { createMutex } from '../../utilities/index.js';

/** The recorder and the player share the phone's audio session, and take one call at a time. */
export const runAudioTask = createMutex();
