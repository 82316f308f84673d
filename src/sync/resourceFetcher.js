import { MAX_IDS_PER_QUERY } from '../../domain/index.js';
import { fetchAllPages } from '../actions/index.js';
import { RESOURCES } from '../api/index.js';
import { fetchStarted, fetchSucceeded, queriesSettled } from '../reducers/index.js';
import { selectSignedInUser, selectFacility, selectToday } from '../selectors/index.js';
import { coalesceCalls, createMutex } from '../utilities/index.js';

const WHOLE_LIST = [{}];

/** Fetches into one entity table, one fetch at a time, so that no older result is applied last. */
const createResourceFetcher = ({ name: resource, getWorkingSet }, { dispatch, getState }) => {
  const runExclusive = createMutex();
  const changedIds = new Set();

  const fetchQueries = async queries => {
    const requests = queries.map(query => dispatch(fetchAllPages(`/${resource}`, query)));
    return (await Promise.all(requests)).flat();
  };

  const listSubscriptions = () =>
    Object.values(getState().queries).filter(entry => entry.resource === resource);

  const listWorkingSet = () => {
    if (!getWorkingSet) return WHOLE_LIST;
    const state = getState();
    const [user, facility] = [selectSignedInUser(state), selectFacility(state)];
    return getWorkingSet({ user, facility, today: selectToday(state) });
  };

  const fetchIntoTable = async ({ queries = [], subscriptions = [], ...coverage }) => {
    const keys = subscriptions.map(({ key }) => key);
    dispatch(fetchStarted({ resource }));
    try {
      const [records, transientRecords] = await Promise.all([
        fetchQueries(queries),
        fetchQueries(subscriptions.map(({ query }) => query)),
      ]);
      dispatch(fetchSucceeded({ resource, records, transientRecords, ...coverage }));
      dispatch(queriesSettled({ keys }));
    } catch (error) {
      dispatch(queriesSettled({ keys, error: { code: error.code } }));
      throw error;
    }
  };

  const fetchTable = () =>
    fetchIntoTable({
      queries: listWorkingSet(),
      subscriptions: listSubscriptions(),
      isComplete: true,
    });

  const fetchChangedIds = async () => {
    const ids = [...changedIds];
    changedIds.clear();
    if (ids.length > MAX_IDS_PER_QUERY) await fetchTable();
    else if (ids.length > 0)
      await fetchIntoTable({ queries: [{ ids: ids.join() }], requestedIds: ids });
  };

  const flushChangedIds = coalesceCalls(() => runExclusive(fetchChangedIds));

  return {
    /** Replaces the table with the working set and the results that open pages need. */
    pullTable: coalesceCalls(() => runExclusive(fetchTable)),
    pullSubscription: subscription =>
      runExclusive(() => fetchIntoTable({ subscriptions: [subscription] })),
    pullIds: ids => {
      for (const id of ids) changedIds.add(id);
      return flushChangedIds();
    },
  };
};

export const createResourceFetchers = context =>
  new Map(RESOURCES.map(resource => [resource.name, createResourceFetcher(resource, context)]));
