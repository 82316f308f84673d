import { SCREENS } from '../routes.js';

const LINK_SCREENS = { invite: SCREENS.ACCEPT_INVITE, reset: SCREENS.RESET_PASSWORD };
const LINK_PATTERN = /\/links\/(invite|reset)\?([^#]*)/;

// Parsed by hand, because React Native's URL and URLSearchParams are incomplete.
const readParameter = (query, name) => {
  const pair = query.split('&').find(each => each.startsWith(`${name}=`));
  try {
    return pair ? decodeURIComponent(pair.slice(name.length + 1)) : null;
  } catch {
    return null;
  }
};

/** Parses wardlark://links/invite?code=…&serverUrl=… to `{ screen, params }`. Null if invalid. */
export const parseAccountLink = url => {
  const match = url?.match(LINK_PATTERN);
  if (!match) return null;
  const [, purpose, query] = match;
  const code = readParameter(query, 'code');
  const serverUrl = readParameter(query, 'serverUrl');
  return code && serverUrl ? { screen: LINK_SCREENS[purpose], params: { code, serverUrl } } : null;
};
