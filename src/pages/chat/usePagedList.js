import uniqBy from 'lodash/uniqBy.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { sendRequest } from '../../actions/index.js';
import { useRemoteData } from '../../hooks/index.js';

/** useRemoteData for a list with a cursor. `loadMore` is null once the last page has loaded. */
export const usePagedList = (request, revision) => {
  const dispatch = useDispatch();
  const { data: firstPage, ...loadState } = useRemoteData(request, revision);
  const [loadedPages, setLoadedPages] = useState([]);
  // Later pages belong to the first page that they followed.
  const pages = loadedPages[0] === firstPage ? loadedPages : [firstPage].filter(Boolean);
  const cursor = pages.at(-1)?.next;

  const loadMore = async () => {
    const page = await dispatch(sendRequest({ ...request, query: { ...request.query, cursor } }));
    setLoadedPages([...pages, page]);
  };
  const items = pages.flatMap(page => page.items);
  return { loadState, items: uniqBy(items, 'id'), loadMore: cursor ? loadMore : null };
};
