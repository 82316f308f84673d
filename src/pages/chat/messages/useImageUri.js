import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useDevice } from '../../../hooks/index.js';
import { selectIsOffline } from '../../../selectors/index.js';

/**
 * The URI of the file that the thunk `fetchFile(message)` resolves to. A failure is retried on
 * reconnect. When `mediaUrl` replaces a sent photo's `file`, the old URI stays until it loads.
 */
export const useImageUri = (message, fetchFile) => {
  const dispatch = useDispatch();
  const { files } = useDevice();
  const isOffline = useSelector(selectIsOffline);
  const [image, setImage] = useState({ source: null, uri: null, error: null });
  const source = message.file?.path ?? message.mediaUrl;
  const isLoaded = image.source === source;
  const fetchUri = useEffectEvent(async () => files.getUri(await dispatch(fetchFile(message))));

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    fetchUri().then(
      uri => isCurrent && setImage({ source, uri, error: null }),
      error => isCurrent && setImage(previous => ({ ...previous, error }))
    );
    return () => {
      isCurrent = false;
    };
  }, [source, isLoaded, isOffline]);
  return image;
};
