import { BOOLEAN, DATE, defineArray, defineObject, defineText, ID, VERSION } from '../../index.js';
import { IMPORT_LIMITS, MAX_FILL_SHIFTS } from './limits.js';

/** Answers to an import's questions, other than a record's id or a value. */
export const ANSWERS = {
  SKIP: 'skip',
  OPEN: 'open',
  CREATE: 'create',
  DATES: 'dates',
  SHIFTS: 'shifts',
};

const ROWS = defineArray(
  defineArray(defineText(IMPORT_LIMITS.cellLength, 0), IMPORT_LIMITS.columnCount),
  IMPORT_LIMITS.rowCount
);
const ANSWER_LIST = defineArray(
  defineObject({ key: defineText(2000), value: defineText(100) }),
  5000
);
const DIGEST = defineText(100);
const DEPARTMENT_RANGE = { departmentId: ID, from: DATE, to: DATE };

const defineImport = fields => defineObject({ rows: ROWS, ...fields }, { answers: ANSWER_LIST });

export const staffPreviewSchema = defineImport({});
export const staffImportSchema = defineImport({ digest: DIGEST });
export const rotaPreviewSchema = defineImport({ departmentId: ID });
export const rotaImportSchema = defineImport({ departmentId: ID, digest: DIGEST });

export const fillPreviewSchema = defineObject(DEPARTMENT_RANGE);
export const fillSchema = defineObject({
  assignments: defineArray(
    defineObject({ shiftId: ID, assigneeId: ID, version: VERSION }),
    MAX_FILL_SHIFTS,
    1
  ),
});

export const exportQuerySchema = defineObject(DEPARTMENT_RANGE, { includeDrafts: BOOLEAN });
export const calendarQuerySchema = defineObject({ token: defineText(100) });
