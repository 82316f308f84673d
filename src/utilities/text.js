/** One line of details, without the empty ones. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
