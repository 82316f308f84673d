import { ApiError } from '../index.js';

export const isLowStock = ({ onHand, reorderLevel }) => onHand <= reorderLevel;

const findDeltaProblem = ({ reason, delta, counted, shown }) => {
  if (reason === 'use' && delta >= 0) return 'must be negative for reason use';
  if (reason === 'receive' && delta <= 0) return 'must be positive for reason receive';
  if (counted !== undefined && delta !== counted - shown) return 'must equal counted - shown';
  return null;
};

const hasStockMoved = (item, { shown = item.onHand, shownTxnId = item.lastTxnId }) =>
  shown !== item.onHand || shownTxnId !== item.lastTxnId;

/** The ApiError that rejects `txn` on `item`, or null when it can be applied. */
export const findSupplyTxnError = (item, txn) => {
  const { onHand } = item;
  const deltaProblem = findDeltaProblem(txn);
  if (deltaProblem) return new ApiError(422, 'invalid_delta', `delta ${txn.delta} ${deltaProblem}`);
  if (hasStockMoved(item, txn)) {
    const message = `Stock moved after the count started; onHand is now ${onHand}`;
    return new ApiError(409, 'stock_moved', message, { onHand });
  }
  if (onHand + txn.delta < 0) {
    const message = `delta ${txn.delta} would take onHand ${onHand} below 0`;
    return new ApiError(409, 'insufficient_stock', message, { onHand });
  }
  return null;
};

/** Returns `item` as it is after `txn`, or throws the error that rejects `txn`. */
export const applySupplyTxn = (item, txn) => {
  const error = findSupplyTxnError(item, txn);
  if (error) throw error;
  const updatedItem = { ...item, onHand: item.onHand + txn.delta, lastTxnId: txn.id };
  return { ...updatedItem, low: isLowStock(updatedItem) };
};
