import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import snakeCase from 'lodash/snakeCase.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { departmentSchema, userSchema } from '../../accounts/index.js';
import { listFieldErrors } from '../../index.js';
import { hasValue, toCellRows, toMatchKey } from './cells.js';
import {
  assertColumn,
  findHeader,
  isDataRow,
  listUnusedHeadings,
  mapColumns,
  PERSON_FIELDS,
  readFields,
} from './columns.js';
import { assertWithinLimit, IMPORT_LIMITS } from './limits.js';
import { askForRole, createIdResolver, createNameMatcher, findRole } from './matching.js';
import { createReview, reportErrorValues } from './review.js';
import { ANSWERS } from './schemas.js';

const STAFF_FIELDS = [...PERSON_FIELDS, 'phone', 'weeklyHours'];

const parseHours = text => {
  const numberText = text.normalize('NFKC').replace(/\s*(h|hrs?|hours|horas)$/i, '');
  const [, hours, minutes] = /^(\d+):([0-5]\d)(:00)?$/.exec(numberText) ?? [];
  if (hours) return Number(hours) + Number(minutes) / 60;
  return /^\d+([.,]\d+)?(e\+?\d+)?$/i.test(numberText) ? Number(numberText.replace(',', '.')) : NaN;
};

/** The row's typed values, checked by the staff form's schema. Null if any is invalid. */
const readValues = (cells, review) => {
  const values = {
    name: cells.name.text,
    email: cells.email.text,
    ...(hasValue(cells.phone) && { phone: cells.phone.text }),
    ...(hasValue(cells.weeklyHours) && { weeklyHours: parseHours(cells.weeklyHours.text) }),
  };
  const errors = listFieldErrors(userSchema, values);
  for (const { field } of errors) {
    review.reportProblem(
      `${cells[field].text ? 'invalid' : 'missing'}_${snakeCase(field)}`,
      cells[field]
    );
  }
  return errors.length === 0 ? values : null;
};

const resolveRole = (cells, user, review) => {
  if (!hasValue(cells.role)) return user?.role ?? askForRole(review, cells);
  const role = findRole(cells.role.text);
  // "Administrator" is also an office job title, so a file never grants that role unasked.
  const isCertain = role && (role !== 'admin' || user?.role === 'admin');
  return isCertain ? role : askForRole(review, cells);
};

/** Returns `resolveDepartments(cell)`: a list of `{ id, name }`, without an id for a new one. */
const createDepartmentsResolver = (departments, review) => {
  const matchName = createNameMatcher(departments);
  const resolveId = createIdResolver(review, 'department', departments, [ANSWERS.CREATE]);
  return cell => {
    if (!hasValue(cell)) return [];
    const names = matchName(cell.text).record ? [cell.text] : cell.text.split(/\s*[,;/|]\s*/);
    return names.filter(Boolean).flatMap(name => {
      if (listFieldErrors(departmentSchema, { name }).length > 0)
        return review.reportProblem('invalid_name', cell);
      const answer = resolveId({ ...cell, text: name });
      return answer === ANSWERS.CREATE ? { name } : departments.filter(({ id }) => id === answer);
    });
  };
};

const planPerson = (cells, { values, user, caller, review, resolveDepartments }) => {
  const role = resolveRole(cells, user, review);
  const departments = resolveDepartments(cells.department);
  if (!role || departments.includes(null)) return null;
  if (user?.id === caller.id && role !== user.role)
    return review.reportProblem('own_role', cells.role);

  const departmentIds = uniq(departments.flatMap(({ id }) => id ?? [])).sort();
  const newDepartmentNames = departments.filter(({ id }) => !id).map(({ name }) => name);
  const fields = { ...values, role, ...((departments.length > 0 || !user) && { departmentIds }) };
  const changes = pickBy(fields, (value, field) => !isEqual(value, user?.[field]));
  if (newDepartmentNames.length > 0) changes.departmentIds = departmentIds;
  const existingUserOutcome = isEmpty(changes) ? 'unchanged' : 'updated';
  return {
    row: cells.email.row,
    outcome: user ? existingUserOutcome : 'added',
    userId: user?.id,
    name: values.name,
    email: values.email,
    changes,
    newDepartmentNames,
  };
};

/**
 * What importing `rows` would do. An email address identifies a person, and an empty cell leaves
 * their value as it is. `takenEmails` belong to accounts at other facilities.
 */
export const planStaffImport = ({ rows, answers }, { caller, users, departments, takenEmails }) => {
  const cellRows = toCellRows(rows);
  const header = findHeader(cellRows);
  const columns = pick(mapColumns(header), STAFF_FIELDS);
  assertColumn(columns.name ?? columns.firstName ?? columns.lastName, 'name');
  assertColumn(columns.email, 'email');
  const dataRows = cellRows.slice(header[0].row).filter(isDataRow);
  assertWithinLimit('too_many_staff', dataRows.length, IMPORT_LIMITS.staffCount);

  const review = createReview(answers);
  const resolveDepartments = createDepartmentsResolver(departments, review);
  const usersByEmail = new Map(users.map(user => [user.email, user]));
  const seenEmails = new Set();

  const planRow = cells => {
    if (reportErrorValues(review, Object.values(cells))) return null;
    const values = readValues(cells, review);
    if (!values) return null;
    if (seenEmails.has(values.email)) return review.reportProblem('duplicate_email', cells.email);
    seenEmails.add(values.email);
    if (takenEmails.includes(values.email)) return review.reportProblem('email_taken', cells.email);
    const user = usersByEmail.get(values.email);
    if (user && !user.active) return review.reportProblem('inactive', cells.name);
    return planPerson(cells, { values, user, caller, review, resolveDepartments });
  };

  const items = dataRows.map(cells => planRow(readFields(cells, columns))).filter(Boolean);
  return {
    ...review.getFindings(),
    items,
    newDepartmentNames: uniqBy(
      items.flatMap(item => item.newDepartmentNames),
      toMatchKey
    ),
    unusedHeadings: listUnusedHeadings(header, Object.values(columns)),
  };
};
