import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  formatWallTimes,
  getTimeOfDay,
  resolveShiftTimes,
} from '../../../../domain/scheduling/index.js';
import { addRecord } from '../../../actions/index.js';
import { TOUCH_TARGET } from '../../../globalStyles/index.js';
import { usePermission } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectTimezone } from '../../../selectors/index.js';
import { selectShiftTypes } from '../../../selectors/scheduling/index.js';
import { generateId } from '../../../utilities/index.js';
import {
  Button,
  Card,
  Icon,
  ListRow,
  SegmentedControl,
  Sheet,
  Tag,
} from '../../../widgets/index.js';
import { useAssigneeCheck, useWarningConfirmation } from '../candidates.js';
import { Findings } from '../Findings.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { GridChip } from './GridChip.js';

const OPEN_SHIFT_ROLES = ['nurse', 'care_staff'];

const TypeRow = ({ type, index, shift, onAdd }) => (
  <ListRow
    index={index}
    title={type.name}
    subtitle={formatWallTimes(type)}
    leading={<GridChip title={type.code} tone={getTimeOfDay(type.startTime)} style={styles.code} />}
    trailing={<Icon name="plus" color="accent" />}
    chevron={false}
    onPress={() => onAdd(shift)}
  >
    <Findings check={useAssigneeCheck(shift)} />
  </ListRow>
);

const QuickAdd = ({ user, date, departmentId, onOpenPage, onAdded }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmWarnings = useWarningConfirmation();
  const shiftTypes = useSelector(selectShiftTypes);
  const timezone = useSelector(selectTimezone);
  const [id] = useState(generateId);
  const [role, setRole] = useState(user?.role ?? 'care_staff');
  const fields = { departmentId, role, assigneeId: user?.id };

  const addDraft = async shift => {
    if (!(await confirmWarnings(shift))) return;
    await dispatch(addRecord('shifts', shift));
    onAdded();
  };

  return (
    <>
      {!user && (
        <SegmentedControl
          isInput
          label={t('common.role')}
          options={OPEN_SHIFT_ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      )}
      {shiftTypes.length > 0 && (
        <Card title={t('scheduling.addDraft')} padded={false}>
          {shiftTypes.map((type, index) => (
            <TypeRow
              key={type.id}
              type={type}
              index={index}
              shift={{
                ...fields,
                ...resolveShiftTimes({ ...type, date }, timezone),
                id,
                draft: true,
              }}
              onAdd={addDraft}
            />
          ))}
        </Card>
      )}
      <Button
        label={t('scheduling.otherTimes')}
        onPress={() => onOpenPage(SCREENS.SHIFT_FORM, { ...fields, date })}
      />
    </>
  );
};

/** A grid cell's shifts and, for a manager, one tap for each type to add. No `user` means open. */
export const CellSheet = ({ user, date, shifts, departmentId, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = usePermission('shifts.manage');
  const { formatDate, formatShift, formatPosition } = useShiftFormats();

  const openPage = (screen, params) => {
    onClose();
    navigation.navigate(screen, params);
  };

  return (
    <Sheet
      title={user?.name ?? t('scheduling.openShifts')}
      subtitle={formatDate(date, 'long')}
      onClose={onClose}
    >
      {shifts.length > 0 && (
        <Card padded={false}>
          {shifts.map((shift, index) => (
            <ListRow
              key={shift.id}
              index={index}
              title={formatShift(shift)}
              subtitle={formatPosition(shift)}
              trailing={shift.draft && <Tag label={t('scheduling.draft')} />}
              onPress={() => openPage(SCREENS.SHIFT, { shiftId: shift.id })}
            />
          ))}
        </Card>
      )}
      {canManage && (
        <QuickAdd
          user={user}
          date={date}
          departmentId={departmentId}
          onOpenPage={openPage}
          onAdded={onClose}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // The margin reserves a line for findings, so that rows do not move when those arrive.
  code: { width: TOUCH_TARGET, marginVertical: 6 },
});
