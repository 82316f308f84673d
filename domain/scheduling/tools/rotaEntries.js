import { createSynonymPredicate, hasValue } from './cells.js';
import { readDates } from './dates.js';
import { askForRole, createIdResolver, createNameMatcher, findRole } from './matching.js';
import { reportErrorValues } from './review.js';
import { ANSWERS } from './schemas.js';
import { createTimesReader } from './shiftCodes.js';

const WEEK_LABEL_PATTERN = /^(week|wk|w\/[bce]|semana)(\b|\d)/i;

const isOpenShiftLabel = createSynonymPredicate(
  'open, open shift, open shifts, unassigned, vacant, turnos libres, sin asignar, vacante'
);

/**
 * Returns `isShiftRow(nameCell)`, for a grid row that holds a few dates. It asks unless the name
 * could mean one of `users`, open shifts or a week.
 */
export const createShiftRowPredicate = (users, review) => {
  const matchName = createNameMatcher(users);
  return nameCell => {
    const { text } = nameCell;
    if (text.includes('@') || isOpenShiftLabel(text)) return true;
    if (matchName(text).candidates.length > 0) return true;
    if (WEEK_LABEL_PATTERN.test(text)) return false;
    const options = [ANSWERS.DATES, ANSWERS.SHIFTS];
    return review.askQuestion('rowKind', nameCell, { options }) === ANSWERS.SHIFTS;
  };
};

const createAssigneeResolver = (users, { isGrid, review }) => {
  const resolveId = createIdResolver(review, 'person', users, [ANSWERS.OPEN]);
  const idsByEmail = new Map(users.map(({ email, id }) => [email, id]));
  const matchName = createNameMatcher(users);

  // Someone who edits an exported file may change the name and leave the email address.
  const resolveByEmail = (name, email) => {
    const id = idsByEmail.get(email.text.toLowerCase());
    const hasNameColumn = name.column !== email.column;
    const isConsistent =
      !hasNameColumn || matchName(name.text).candidates.some(user => user.id === id);
    return id && isConsistent
      ? id
      : resolveId({ ...name, text: `${name.text} ${email.text}`.trim() });
  };

  return ({ name, email }) => {
    if (hasValue(email)) return resolveByEmail(name, email);
    // An empty name is an open shift in a list, but in a grid it is often a merged cell.
    if (!name.text) return isGrid ? review.reportProblem('missing_name', name) : ANSWERS.OPEN;
    if (isOpenShiftLabel(name.text)) return ANSWERS.OPEN;
    return idsByEmail.get(name.text.toLowerCase()) ?? resolveId(name);
  };
};

/**
 * The shifts that a layout's entries describe, as `{ cell, date, startTime, endTime, isTyped,
 * endDate, assigneeId, departmentId, role, isRoleStated }`. Unresolved entries are left out.
 */
export const resolveEntries = (
  { entries, dateCells, isGrid },
  { departmentId, users, departments, shiftTypes, today, review }
) => {
  const datesByCell = readDates(dateCells, { isGrid, today, review });
  const readTimes = createTimesReader(shiftTypes, review);
  const resolveAssignee = createAssigneeResolver(users, { isGrid, review });
  const resolveDepartment = createIdResolver(review, 'department', departments);
  const rolesById = new Map(users.map(({ id, role }) => [id, role]));

  const resolveRole = (entry, assigneeId) => {
    const role = hasValue(entry.role) ? findRole(entry.role.text) : rolesById.get(assigneeId);
    return role ?? askForRole(review, entry);
  };

  return entries.flatMap(entry => {
    if (reportErrorValues(review, Object.values(entry))) return [];
    const assignee = resolveAssignee(entry);
    const timesList = assignee ? readTimes(entry) : [];
    if (timesList.length === 0) return [];
    const shift = {
      assigneeId: assignee === ANSWERS.OPEN ? null : assignee,
      date: datesByCell.get(entry.date),
      endDate: datesByCell.get(entry.endDate),
      departmentId: hasValue(entry.department) ? resolveDepartment(entry.department) : departmentId,
      role: resolveRole(entry, assignee),
      isRoleStated: hasValue(entry.role) || assignee === ANSWERS.OPEN,
    };
    const isResolved = shift.date && shift.departmentId && shift.role;
    return isResolved ? timesList.map(times => ({ ...shift, ...times })) : [];
  });
};
