import find from 'lodash/find.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../../routes.js';
import { selectFacility } from '../../../selectors/index.js';
import { selectMinimums, selectShiftTypes } from '../../../selectors/scheduling/index.js';
import {
  EmptyState,
  Page,
  ResourceLoadState,
  SegmentedControl,
  Table,
  Text,
} from '../../../widgets/index.js';
import { DepartmentPicker, useDepartmentChoice } from '../DepartmentPicker.js';
import { NoDepartments } from '../NoDepartments.js';
import { listWeekdays, useShiftFormats } from '../useShiftFormats.js';
import { MinimumSheet } from './MinimumSheet.js';

const STAFFED_ROLES = ['nurse', 'care_staff', 'manager'];
const NO_COUNTS = Array(7).fill(0);

export const MinimumsPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatWeekdayInitial } = useShiftFormats();
  const { firstWeekday } = useSelector(selectFacility);
  const shiftTypes = useSelector(selectShiftTypes);
  const minimums = useSelector(selectMinimums);
  const departmentChoice = useDepartmentChoice(route.params?.departmentId);
  const [role, setRole] = useState(STAFFED_ROLES[0]);
  const [editedMinimum, setEditedMinimum] = useState(null);
  const title = t('scheduling.minimums.title');
  if (!departmentChoice.department)
    return (
      <Page title={title}>
        <NoDepartments />
      </Page>
    );

  const rows = shiftTypes.map(({ id, name }) => {
    const key = { departmentId: departmentChoice.department.id, role, shiftTypeId: id };
    return { id, name, minimum: find(minimums, key) ?? { ...key, counts: NO_COUNTS } };
  });
  const columns = [
    { key: 'type', title: t('scheduling.shiftType'), isStrong: true, render: ({ name }) => name },
    ...listWeekdays(firstWeekday).map(weekday => ({
      key: weekday,
      title: formatWeekdayInitial(weekday),
      width: 22,
      align: 'right',
      render: ({ minimum }) => minimum.counts[weekday - 1],
    })),
  ];
  const addTypeAction = {
    label: t('scheduling.types.add'),
    onPress: () => navigation.navigate(SCREENS.SHIFT_TYPES),
  };

  return (
    <Page title={title}>
      <DepartmentPicker {...departmentChoice} />
      <SegmentedControl
        label={t('common.role')}
        options={STAFFED_ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      <ResourceLoadState resource="staffing-minimums">
        <Table
          columns={columns}
          rows={rows}
          onRowPress={({ minimum }) => setEditedMinimum(minimum)}
          empty={
            <EmptyState
              icon="sun-moon"
              title={t('scheduling.types.empty')}
              action={addTypeAction}
            />
          }
        />
      </ResourceLoadState>
      <Text variant="caption">{t('scheduling.minimums.hint')}</Text>
      {editedMinimum && (
        <MinimumSheet minimum={editedMinimum} onClose={() => setEditedMinimum(null)} />
      )}
    </Page>
  );
};
