import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDepartments } from '../../selectors/index.js';
import { SelectInput } from '../../widgets/index.js';

const ALL_DEPARTMENTS = 'all';

/** Returns the `departmentFilter` control and its predicate, `isInDepartment(resident)`. */
export const useDepartmentFilter = () => {
  const { t } = useTranslation();
  const departments = useSelector(selectDepartments);
  const [selectedId, setSelectedId] = useState(ALL_DEPARTMENTS);

  const options = [
    { value: ALL_DEPARTMENTS, label: t('residents.allDepartments') },
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return {
    departmentFilter: departments.length > 1 && (
      <SelectInput
        field={{ label: t('common.department'), options }}
        value={selectedId}
        onChange={setSelectedId}
      />
    ),
    // A resident without a department matches every filter, so that no list omits their care.
    isInDepartment: ({ departmentId }) =>
      selectedId === ALL_DEPARTMENTS || departmentId === null || departmentId === selectedId,
  };
};
