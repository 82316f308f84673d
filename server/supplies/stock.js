import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';

import { ApiError, assertPermission, isFutureTime } from '../../domain/index.js';
import { applySupplyTxn } from '../../domain/supplies/index.js';
import { getRecord, insertRecord, listPage, queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';

export const updateSupplyItem = async (context, id, changes) => {
  const item = await updateRecord(context, 'supplyItems', id, changes);
  await publishChange(context, 'supply-items', [id]);
  return item;
};

const toTxnResponse = (txn, item) => ({ ...txn, related: { 'supply-items': [item] } });

/** A resend of `body.id` returns the stored transaction and moves no stock. */
export const createSupplyTxn = async (context, body) => {
  const { user, now } = context;
  const item = await getRecord(context, 'supplyItems', body.itemId, { lock: true });
  const identity = { id: body.id, itemId: item.id, userId: user.id };
  const storedTxn = await queryTable(context, 'supplyTxns').where(identity).first();
  if (storedTxn) return toTxnResponse(storedTxn, item);

  if (body.reason === 'adjust') assertPermission(user, 'supplies.manage');
  const { onHand, lastTxnId } = applySupplyTxn(item, body);
  const txn = await insertRecord(context, 'supplyTxns', {
    ...identity,
    ...pick(body, 'delta', 'reason', 'at'),
    onHandAfter: onHand,
    receivedAt: now,
    flags: isFutureTime(body.at, now) ? ['future_time'] : [],
  });
  return toTxnResponse(txn, await updateSupplyItem(context, item.id, { onHand, lastTxnId }));
};

const assertSameItem = async (context, item, fields, openingStock) => {
  const receipt = await queryTable(context, 'supplyTxns').where({ id: item.id }).first();
  if (!isMatch(item, fields) || (receipt?.delta ?? 0) !== openingStock) {
    throw new ApiError(409, 'item_already_saved', `Item ${item.id} exists with different values`);
  }
};

/** A resend of `fields.id` returns the stored item. `openingStock` is a receipt with the item's id. */
export const createSupplyItem = async (context, { openingStock, ...fields }) => {
  const storedItem =
    fields.id && (await queryTable(context, 'supplyItems').where({ id: fields.id }).first());
  if (storedItem) {
    await assertSameItem(context, storedItem, fields, openingStock ?? 0);
    return storedItem;
  }

  const { id } = await insertRecord(context, 'supplyItems', fields);
  if (openingStock) {
    const receipt = { id, reason: 'receive', delta: openingStock, at: context.now };
    await createSupplyTxn(context, { ...receipt, itemId: id });
  }
  await publishChange(context, 'supply-items', [id]);
  return getRecord(context, 'supplyItems', id);
};

export const listSupplyTxns = async (context, query) => {
  if (query.itemId) await getRecord(context, 'supplyItems', query.itemId);
  const txns = queryTable(context, 'supplyTxns').where(pick(query, 'itemId'));
  return listPage(txns, query, { orderBy: ['seq'], order: 'desc', pageSize: 200 });
};
