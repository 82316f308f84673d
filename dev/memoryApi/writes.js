import { departmentSchema } from '../../domain/accounts/index.js';
import {
  assertNoBlocks,
  assertShiftLength,
  checkChanges,
  createWorkloads,
  shiftSchema,
} from '../../domain/scheduling/index.js';
import {
  applySupplyTxn,
  isLowStock,
  supplyItemSchema,
  supplyTxnSchema,
} from '../../domain/supplies/index.js';

const prepareShift = ({ database, facility }, { assigneeId = null, draft = false, ...fields }) => {
  const shift = {
    ...fields,
    assigneeId,
    draft,
    status: assigneeId ? 'assigned' : 'open',
    version: 1,
  };
  assertShiftLength(shift);
  if (!assigneeId) return shift;

  const users = [database.getRecord('users', assigneeId)];
  const workloads = createWorkloads({
    facility,
    users,
    shifts: database.listRecords('shifts'),
    timeOff: [],
  });
  const [check] = checkChanges(workloads, [{ after: shift }], facility);
  assertNoBlocks(check, shift);
  return shift;
};

const prepareSupplyItem = (context, { openingStock, ...fields }) => {
  const item = { ...fields, onHand: openingStock ?? 0, lastTxnId: null };
  return { ...item, low: isLowStock(item) };
};

const prepareSupplyTxn = ({ database, user }, txn) => {
  database.saveRecord(
    'supply-items',
    applySupplyTxn(database.getRecord('supply-items', txn.itemId), txn)
  );
  return { ...txn, userId: user.id };
};

/** The POST routes. `prepare(context, body)` applies the rules and returns the record to store. */
export const WRITES = {
  departments: {
    permission: 'facility.manage',
    schema: departmentSchema,
    prepare: (context, body) => body,
  },
  shifts: { permission: 'shifts.manage', schema: shiftSchema, prepare: prepareShift },
  'supply-items': {
    permission: 'supplies.manage',
    schema: supplyItemSchema,
    prepare: prepareSupplyItem,
  },
  'supply-txns': { permission: 'supplies.log', schema: supplyTxnSchema, prepare: prepareSupplyTxn },
};
