import { randomUUID } from 'node:crypto';

import { addMinutes } from '../../domain/index.js';

const TXN_INTERVAL_MINUTES = 23 * 60 + 17;

// Name, unit, reorder level, and the deltas of its history from the oldest.
const ITEM_ROWS = [
  ['Nitrile gloves, medium', 'boxes', 10, [24, -4, -5, -3, -4]],
  ['Nitrile gloves, large', 'boxes', 10, [20, -3, -2, 12, -4]],
  ['Disposable aprons', 'rolls', 6, [18, -2, -1, -2]],
  ['Continence pads, night', 'packs', 12, [30, -6, -5, -7]],
  ['Continence pads, day', 'packs', 15, [48, -6, -8, -5]],
  ['Hand sanitiser, 500 ml', 'bottles', 8, [20, -2, -3]],
  ['Dry wipes', 'packs', 20, [60, -9, -7, -8]],
  ['Foam dressings, 10 cm', 'dressings', 15, [25, -4, -6, -4]],
  ['Saline pods, 20 ml', 'pods', 25, [100, -12, -9]],
  ['Blood glucose test strips', 'pots', 3, [5, -1, -1, -1]],
  ['Medicine cups', 'sleeves', 5, [16, -2, -2]],
  ['Clinical waste bags', 'rolls', 4, [12, -1, -2]],
];

export const loadSampleSupplies = async ({ staff, now }) => {
  const { daniel, tomas, priya, amara, joel } = staff;
  const carers = [tomas, priya, amara, joel];

  const loadItem = async ([name, unit, reorderLevel, deltas], itemIndex) => {
    const item = await daniel.post('/supply-items', { name, unit, reorderLevel });
    for (const [index, delta] of deltas.entries()) {
      const author = delta > 0 ? daniel : carers[(itemIndex + index) % carers.length];
      await author.post('/supply-txns', {
        id: randomUUID(),
        itemId: item.id,
        delta,
        reason: delta > 0 ? 'receive' : 'use',
        at: addMinutes(now, (index - deltas.length) * TXN_INTERVAL_MINUTES + itemIndex * 11),
      });
    }
  };
  await Promise.all(ITEM_ROWS.map(loadItem));
};
