/** WebSocket close codes. After UNAUTHORIZED, a client refreshes its token and reconnects. */
export const CLOSE_CODES = { TRY_AGAIN: 1013, UNAUTHORIZED: 4401 };
