import {
  allowNull,
  defineEnum,
  defineInteger,
  defineObject,
  defineText,
  ID,
  INSTANT,
} from '../index.js';

const MAX_QUANTITY = 1_000_000;

export const defineQuantity = minimum => defineInteger(minimum, MAX_QUANTITY);

const ITEM_FIELDS = {
  name: defineText(100),
  unit: defineText(30),
  reorderLevel: defineQuantity(0),
};

export const supplyItemSchema = defineObject(ITEM_FIELDS, {
  id: ID,
  openingStock: allowNull(defineQuantity(0)),
});
export const supplyItemChangesSchema = defineObject({}, ITEM_FIELDS);

export const supplyTxnSchema = defineObject(
  {
    id: ID,
    itemId: ID,
    delta: defineQuantity(-MAX_QUANTITY),
    reason: defineEnum(['use', 'receive', 'adjust']),
    at: INSTANT,
  },
  // For a count: `shown` and `shownTxnId` are the item's onHand and lastTxnId when it started.
  { counted: defineQuantity(0), shown: defineInteger(0, 2 ** 31 - 1), shownTxnId: allowNull(ID) }
);
