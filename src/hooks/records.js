import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { sendRequest } from '../actions/index.js';
import { querySubscribed, queryUnsubscribed, syncRequested } from '../reducers/index.js';
import { selectIsOffline, selectRecord } from '../selectors/index.js';

export const useRecord = (resource, id) => useSelector(state => selectRecord(state, resource, id));

/**
 * Keeps a list query's records in the resource's table, and live, while the page is open. Read
 * them with the usual selectors. Pass a null `query` when the working set already covers it.
 */
export const useRecordQuery = (resource, query) => {
  const dispatch = useDispatch();
  const key = query && JSON.stringify({ resource, query });
  const entry = useSelector(state => state.queries[key]);

  useEffect(() => {
    if (!key) return undefined;
    dispatch(querySubscribed({ key, ...JSON.parse(key) }));
    return () => {
      dispatch(queryUnsubscribed(key));
    };
  }, [dispatch, key]);

  return {
    isLoading: Boolean(key) && (!entry || entry.status === 'pending'),
    error: entry?.error,
    retry: () => dispatch(syncRequested()),
  };
};

/**
 * Fetches data that has no entity table, such as a history or a preview. `request` is
 * `{ method, path, query, body }` or null. It is sent again on reconnect and when `revision`
 * changes, and the previous `data` stays in view meanwhile.
 */
export const useRemoteData = (request, revision = null) => {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const key = request && JSON.stringify(request);
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!key) return undefined;
    let isCurrent = true;
    const storeResult = outcome => {
      if (isCurrent)
        setResult(previous => ({ ...(previous.key === key && previous), key, ...outcome }));
    };
    dispatch(sendRequest(JSON.parse(key))).then(
      data => storeResult({ data, error: null }),
      error => storeResult({ error })
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, key, revision, retryCount, isOffline]);

  const { data, error } = result.key === key ? result : {};
  return {
    data,
    error,
    isLoading: Boolean(key) && result.key !== key,
    retry: () => setRetryCount(count => count + 1),
  };
};
