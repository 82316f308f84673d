import { findSupplyTxnError } from '../../../domain/supplies/index.js';
import { readClock } from '../../selectors/index.js';
import { enqueueWork } from '../queue.js';

/** Queues `txn`, which has `id`, `reason` and `delta`, unless the stock on the phone rejects it. */
export const recordSupplyTxn = (item, txn) => async (dispatch, getState) => {
  const error = findSupplyTxnError(item, txn);
  if (error) throw error;

  const quantity = txn.counted ?? Math.abs(txn.delta);
  await dispatch(
    enqueueWork({
      resource: 'supply-txns',
      path: '/supply-txns',
      body: { ...txn, itemId: item.id, at: readClock(getState()) },
      dependencyKey: `supply-items/${item.id}`,
      label: { key: `supplies.queued.${txn.reason}`, values: { name: item.name, quantity } },
    })
  );
};
