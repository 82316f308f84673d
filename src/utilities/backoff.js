const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that a facility's phones do not all retry at the same moment. */
export const getBackoffMs = failureCount =>
  Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2);
