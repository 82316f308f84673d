/** A running clock that can be moved. `set()` with no instant returns it to the system time. */
export const createAdjustableClock = () => {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    set: instant => {
      offsetMs = instant ? Date.parse(instant) - Date.now() : 0;
    },
    advanceMinutes: minutes => {
      offsetMs += minutes * 60_000;
    },
  };
};
