import deburr from 'lodash/deburr.js';

export const DEPARTMENT_NAMES = ['Maple wing', 'Cedar wing'];

const [MAPLE, CEDAR] = DEPARTMENT_NAMES;

const STAFF_ROWS = [
  ['Helen Marsh', 'admin', 37.5, [MAPLE, CEDAR]],
  ['Daniel Okafor', 'manager', 37.5, [MAPLE, CEDAR]],
  ['Amara Okoye', 'nurse', 40, [MAPLE]],
  ['Ines Duarte', 'nurse', 40, [MAPLE]],
  ['Wen Zhao', 'nurse', 40, [MAPLE]],
  ['Grace Mensah', 'nurse', 40, [MAPLE]],
  ['Owen Pryce', 'nurse', 40, [MAPLE, CEDAR]],
  ['Tomas Berg', 'care_staff', 40, [MAPLE]],
  ['Priya Nair', 'care_staff', 40, [MAPLE]],
  ['Sam Reyes', 'care_staff', 32, [MAPLE]],
  ['Noor Aziz', 'care_staff', 40, [MAPLE]],
  ['Beth Carver', 'care_staff', 40, [MAPLE, CEDAR]],
  ['Łucja Nowak', 'nurse', 40, [CEDAR]],
  ['Farid Haddad', 'nurse', 40, [CEDAR]],
  ['Maeve Doyle', 'nurse', 40, [CEDAR]],
  ['Joel Santos', 'care_staff', 40, [CEDAR]],
  ['Rosa Ibáñez', 'care_staff', 40, [CEDAR]],
  ['Kofi Boateng', 'care_staff', 40, [CEDAR]],
];

/** Fictional people. The phone numbers are from the range that Ofcom reserves for drama. */
export const SAMPLE_STAFF = STAFF_ROWS.map(([name, role, weeklyHours, departmentNames], index) => {
  const key = deburr(name.split(' ')[0]).toLowerCase();
  const phone = `07700 900${100 + index}`;
  return { key, name, role, weeklyHours, departmentNames, phone, email: `${key}@example.org` };
});
