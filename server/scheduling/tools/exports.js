import keyBy from 'lodash/keyBy.js';

import { assertDateSpan, findShiftType, getWallTimes } from '../../../domain/scheduling/index.js';
import {
  assertWithinLimit,
  IMPORT_LIMITS,
  MAX_TOOL_RANGE_DAYS,
} from '../../../domain/scheduling/tools/index.js';
import { getRecord, queryTable } from '../../database/index.js';
import { queryShiftsStarting } from '../index.js';
import { formatCsv } from './csv.js';
import { TEXTS } from './texts.js';

const loadRota = async (context, { includeDrafts = false, ...range }) => {
  assertDateSpan(range, MAX_TOOL_RANGE_DAYS);
  const department = await getRecord(context, 'departments', range.departmentId);
  const shiftTypes = await queryTable(context, 'shiftTypes');
  const shifts = await queryShiftsStarting(context, range)
    .where(includeDrafts ? {} : { draft: false })
    .orderBy(['start', 'end', 'role', 'id']);
  assertWithinLimit('too_many_shifts', shifts.length, IMPORT_LIMITS.shiftCount);
  return {
    department,
    texts: TEXTS[context.user.language],
    users: await queryTable(context, 'userRecords'),
    shifts: shifts.map(shift => {
      const wallTimes = getWallTimes(shift, context.facility.timezone);
      return { ...shift, ...wallTimes, typeName: findShiftType(shiftTypes, wallTimes)?.name ?? '' };
    }),
  };
};

export const exportRotaCsv = async (context, query) => {
  const { department, texts, users, shifts } = await loadRota(context, query);
  const usersById = keyBy(users, 'id');
  const rows = shifts.map(shift => [
    shift.date,
    shift.startTime,
    shift.endTime,
    shift.typeName,
    usersById[shift.assigneeId]?.name ?? '',
    usersById[shift.assigneeId]?.email ?? '',
    texts.roles[shift.role],
    department.name,
    shift.draft ? texts.draft : texts.published,
  ]);
  return formatCsv([texts.csvHeadings, ...rows]);
};

export const exportRotaPdf = async (context, query) => {
  const { from, to } = query;
  const rota = await loadRota(context, query);
  const timeOff = await queryTable(context, 'timeOff')
    .where({ status: 'approved' })
    .where('to', '>=', from)
    .where('from', '<=', to);
  const { renderRotaPdf } = await import('./rotaPdf.js');
  return renderRotaPdf({
    ...rota,
    from,
    to,
    timeOff,
    facility: context.facility,
    now: context.now,
  });
};
