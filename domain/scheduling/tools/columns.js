import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import size from 'lodash/size.js';

import { ApiError } from '../../index.js';
import { createSynonymLookup, createSynonymPredicate, getCell, hasValue } from './cells.js';

/** The header is searched for in this many rows, to allow for titles above it. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const PERSON_FIELDS = ['name', 'firstName', 'lastName', 'email', 'role', 'department'];

const findHeadingField = createSynonymLookup({
  name: 'name, full name, staff, staff name, staff member, employee, employee name, team member, person, assignee, nombre, nombre completo, nombre y apellidos, empleado',
  firstName: 'first name, forename, given name',
  lastName: 'last name, surname, family name, apellido, apellidos',
  email: 'email, email address, work email, mail, correo, correo electronico',
  role: 'role, job, job title, job role, position, designation, rol, puesto, cargo, funcion',
  department:
    'department, departments, dept, unit, ward, wing, area, departamento, departamentos, unidad',
  phone: 'phone, phone number, telephone, tel, mobile, mobile number, cell phone, telefono, movil',
  weeklyHours:
    'weekly hours, hours, hours per week, contracted hours, contract hours, horas, horas semanales',
  date: 'date, shift date, start date, fecha',
  day: 'day, dia',
  endDate: 'end date, fecha de fin',
  start: 'start, starts, start time, from, time in, inicio, hora de inicio, entrada, desde',
  end: 'end, ends, end time, finish, finish time, to, time out, fin, hora de fin, salida, hasta',
  shift: 'shift, shift type, shift code, time, times, turno, horario',
});

const isTotalLabel = createSynonymPredicate('total, totals, grand total, totales');

/** The field that a column heading names. A remark in brackets is ignored. */
export const findField = heading => findHeadingField(heading.replace(/\(.*\)/, ''));

/** The column of each field that `header` names. The first of two equal headings counts. */
export const mapColumns = header => {
  const columns = {};
  for (const { text, column } of header) {
    const field = findField(text);
    if (field) columns[field] ??= column;
  }
  return columns;
};

export const getNameColumn = columns =>
  columns.name ?? columns.firstName ?? columns.lastName ?? columns.email;

/** The row that names the most fields. */
export const findHeader = cellRows =>
  maxBy(cellRows.slice(0, HEADER_SEARCH_ROW_COUNT), cells => size(mapColumns(cells))) ?? [];

export const listUnusedHeadings = (header, usedColumns) =>
  header
    .filter(cell => hasValue(cell) && !usedColumns.includes(cell.column))
    .map(cell => cell.text);

export const assertColumn = (isPresent, column) => {
  if (!isPresent) {
    throw new ApiError(422, `no_${column}_column`, `rows has no header with a ${column} column`);
  }
};

/** False for an empty row, a row of totals and a repeated header. */
export const isDataRow = cells => {
  const texts = cells.filter(hasValue).map(cell => cell.text);
  return texts.length > 0 && !isTotalLabel(texts[0]) && !texts.every(findField);
};

/** A row's cells by field, with separate first and last names joined as `name`. */
export const readFields = (cells, columns) => {
  const { firstName, lastName, ...fields } = mapValues(columns, column => getCell(cells, column));
  // In Spanish, "Nombre" beside "Apellidos" is the first name.
  const firstCell = lastName ? (firstName ?? fields.name) : (fields.name ?? firstName);
  const nameCells = [firstCell, lastName].filter(Boolean);
  const text = nameCells
    .filter(hasValue)
    .map(cell => cell.text)
    .join(' ');
  return { ...fields, name: { ...(nameCells[0] ?? fields.email), text } };
};
