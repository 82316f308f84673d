import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

const NO_API_RESPONSE = 0;
const STALL_TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

// A captive portal also answers 200, but without the API's header.
const getApiStatus = ({ statusCode, headers = {} }) => {
  const isApiResponse = Object.keys(headers).some(name => name.toLowerCase() === 'x-wardlark-time');
  return isApiResponse ? statusCode : NO_API_RESPONSE;
};

/** Resolves to the HTTP status, or 0. A failure can leave a partial file at `absolutePath`. */
export const downloadToPath = (url, headers, absolutePath) => {
  let timer;
  return new Promise(resolve => {
    const handleFailure = () => resolve(NO_API_RESPONSE);
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      // iOS reports an interrupted download here, and then never settles `promise`.
      resumable: handleFailure,
    });
    promise.then(getApiStatus).then(resolve, handleFailure);
    timer = setTimeout(() => {
      stopDownload(jobId);
      handleFailure();
    }, DOWNLOAD_TIMEOUT_MS);
  }).finally(() => clearTimeout(timer));
};
