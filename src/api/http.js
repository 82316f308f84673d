import { ApiError } from '../../domain/index.js';

// Android sets no timeout of its own, and one dead request would block the ordered queue.
const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_STALL_TIMEOUT_MS = 30_000;
const SERVER_TIME_HEADER = 'x-wardlark-time';

export const createOfflineError = () => new ApiError(0, 'offline', 'No response from the API');

export const createAuthHeaders = accessToken =>
  accessToken ? { authorization: `Bearer ${accessToken}` } : {};

// Concatenated, because React Native's URL and URLSearchParams are incomplete.
export const buildUrl = (serverUrl, path, query = {}) => {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `${serverUrl}${path}?${pairs.join('&')}` : `${serverUrl}${path}`;
};

/** Only a response with the API's header counts: a captive portal also answers 200. */
const parseResponse = ({ status, serverTime, text }) => {
  if (!serverTime) throw createOfflineError();
  const body = JSON.parse(text);
  if (status >= 400) throw new ApiError(status, body.code, body.message, body.details);
  return { body, serverTime };
};

const fetchText = async (url, options) => {
  const response = await fetch(url, options);
  const serverTime = response.headers.get(SERVER_TIME_HEADER);
  return { status: response.status, serverTime, text: await response.text() };
};

/** Resolves to `{ body, serverTime }`, or rejects with an ApiError. */
export const sendJson = async (
  url,
  { method, body, accessToken, timeoutMs = REQUEST_TIMEOUT_MS }
) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const headers = {
    ...createAuthHeaders(accessToken),
    ...(body && { 'content-type': 'application/json' }),
  };
  const options = { method, headers, body: JSON.stringify(body), signal: controller.signal };
  const response = await fetchText(url, options)
    .catch(() => Promise.reject(createOfflineError()))
    .finally(() => clearTimeout(timer));
  return parseResponse(response);
};

/** Like sendJson, for multipart. Uses XMLHttpRequest, because fetch reports no upload progress. */
export const sendForm = (url, { form, accessToken, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let stallTimer = setTimeout(abortRequest, UPLOAD_STALL_TIMEOUT_MS);

    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, UPLOAD_STALL_TIMEOUT_MS);
      // Android can count bytes twice.
      onProgress?.(Math.min(1, loaded / total));
    };
    request.onload = () => {
      const { status, responseText: text } = request;
      resolve({ status, text, serverTime: request.getResponseHeader(SERVER_TIME_HEADER) });
    };
    request.onerror = () => reject(createOfflineError());
    request.onabort = request.onerror;
    request.onloadend = () => clearTimeout(stallTimer);
    request.open('POST', url);
    request.setRequestHeader('authorization', createAuthHeaders(accessToken).authorization);
    request.send(form);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
  }).then(parseResponse);
