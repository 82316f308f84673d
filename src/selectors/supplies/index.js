import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import takeRightWhile from 'lodash/takeRightWhile.js';

import { applySupplyTxn, findSupplyTxnError } from '../../../domain/supplies/index.js';
import { sortByName } from '../../utilities/index.js';
import { selectQueuedWork, selectRecordsById } from '../index.js';

/** Unsent transactions by item id, oldest first. Each has its queue item's `queueStatus`. */
export const selectQueuedTxnsByItem = createSelector(
  [state => selectQueuedWork(state, 'supply-txns')],
  queueItems =>
    groupBy(
      queueItems.map(({ body, userId, status }) => ({ ...body, userId, queueStatus: status })),
      'itemId'
    )
);

// After a lost response, the item already includes the queued transactions up to its lastTxnId.
const applyQueuedTxns = (storedItem, txns) =>
  takeRightWhile(txns, txn => txn.id !== storedItem.lastTxnId)
    .filter(txn => txn.queueStatus === 'waiting')
    .reduce(
      (item, txn) => (findSupplyTxnError(item, txn) ? item : applySupplyTxn(item, txn)),
      storedItem
    );

/** The catalogue as it will be once this phone's queue is sent. */
export const selectSupplyItemsById = createSelector(
  [state => selectRecordsById(state, 'supply-items'), selectQueuedTxnsByItem],
  (itemsById, txnsByItem) =>
    mapValues(itemsById, item =>
      txnsByItem[item.id] ? applyQueuedTxns(item, txnsByItem[item.id]) : item
    )
);

export const selectSupplyItems = createSelector([selectSupplyItemsById], itemsById =>
  sortByName(Object.values(itemsById))
);

export const selectLowStockCount = createSelector(
  [selectSupplyItemsById],
  itemsById => Object.values(itemsById).filter(item => item.low).length
);
