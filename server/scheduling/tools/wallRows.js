import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import times from 'lodash/times.js';

import {
  formatWallTimes,
  getTimeOfDay,
  ROTA_ROLE_ORDER,
} from '../../../domain/scheduling/index.js';

// Keeps every row shorter than a page.
const MAX_BLOCKS_PER_CELL = 6;

const toBlock = (shift, details, texts) => ({
  title: formatWallTimes(shift),
  detail: compact([shift.draft && texts.draft, ...details]).join(' · '),
  tone: shift.assigneeId ? getTimeOfDay(shift.startTime) : 'open',
});

const getEqualityKey = ({ start, end, role, draft }) => [start, end, role, draft].join();

const splitRow = ({ cells, ...heading }) => {
  const blockCount = Math.max(1, ...cells.map(blocks => blocks.length));
  return times(Math.ceil(blockCount / MAX_BLOCKS_PER_CELL), index => ({
    ...heading,
    cells: cells.map(blocks => chunk(blocks, MAX_BLOCKS_PER_CELL)[index] ?? []),
  }));
};

/** The printed rows for `dates`: `{ title, detail, cells }`, where a cell is a list of blocks. */
export const listWallRows = ({ department, users, shifts, timeOff, texts }, dates) => {
  const shiftsByCell = groupBy(shifts, ({ assigneeId, date }) => `${assigneeId} ${date}`);
  const listShifts = (userId, date) => shiftsByCell[`${userId} ${date}`] ?? [];
  const hasShifts = userId => dates.some(date => listShifts(userId, date).length > 0);

  const listOpenBlocks = date =>
    Object.values(groupBy(listShifts(null, date), getEqualityKey)).map(group =>
      toBlock(group[0], [`${group.length} × ${texts.roles[group[0].role]}`], texts)
    );

  const listPersonBlocks = (user, date) => {
    const isOff = timeOff.some(
      ({ userId, from, to }) => userId === user.id && from <= date && date <= to
    );
    const blocks = listShifts(user.id, date).map(shift =>
      toBlock(shift, [shift.typeName, shift.role !== user.role && texts.roles[shift.role]], texts)
    );
    return isOff && blocks.length === 0
      ? [{ title: texts.timeOff, detail: '', tone: 'off' }]
      : blocks;
  };

  const personRows = users
    .filter(
      user => (user.active && user.departmentIds.includes(department.id)) || hasShifts(user.id)
    )
    .sort(
      (a, b) =>
        ROTA_ROLE_ORDER.indexOf(a.role) - ROTA_ROLE_ORDER.indexOf(b.role) ||
        a.name.localeCompare(b.name, texts.locale)
    )
    .map(user => ({
      title: user.name,
      detail: texts.roles[user.role],
      cells: dates.map(date => listPersonBlocks(user, date)),
    }));
  const openRow = { title: texts.openShifts, detail: '', cells: dates.map(listOpenBlocks) };
  return (hasShifts(null) ? [...personRows, openRow] : personRows).flatMap(splitRow);
};
