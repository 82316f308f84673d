/** The version of the phone's saved state. Raise it with each entry added to STATE_MIGRATIONS. */
export const STATE_VERSION = 1;

/** By storage key, then by the version that the function migrates to. */
export const STATE_MIGRATIONS = {};
