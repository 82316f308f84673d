import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';

import { isOrderOpen } from '../../../domain/care/medication/index.js';
import { selectRecords, selectRecordsById } from '../records.js';
import { selectToday } from '../session.js';

export const selectOrdersById = state => selectRecordsById(state, 'med-orders');

export const selectOrders = state => selectRecords(state, 'med-orders');

export const selectResidentOrders = createSelector(
  [selectOrders, (state, residentId) => residentId],
  (orders, residentId) =>
    sortBy(
      orders.filter(order => order.residentId === residentId),
      ['status', order => order.drug.toLowerCase(), 'createdAt']
    )
);

/** The open orders that match an allergy which no nurse has confirmed. */
export const selectOrdersToReview = createSelector([selectOrders, selectToday], (orders, today) =>
  orders.filter(order => isOrderOpen(order, today) && order.unconfirmedAllergies.length > 0)
);
