import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import { addDays } from '../../../../domain/index.js';
import { getOfflineRange } from '../../../../domain/scheduling/index.js';
import { usePermission, useRecordQuery } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectSignedInUser, selectFacility, selectToday } from '../../../selectors/index.js';
import { Column, LoadState } from '../../../widgets/index.js';
import { CellSheet } from './CellSheet.js';
import { WeekGrid } from './WeekGrid.js';

// Fetches what the working set lacks. A week that it holds is shown without waiting, offline too.
const useWeekQuery = (departmentId, weekStart) => {
  const canManage = usePermission('shifts.manage');
  const { departmentIds } = useSelector(selectSignedInUser);
  const offlineRange = getOfflineRange(useSelector(selectToday), useSelector(selectFacility));
  const range = { from: weekStart, to: addDays(weekStart, 6) };
  const isStored =
    range.from >= offlineRange.from &&
    range.to <= offlineRange.to &&
    (departmentIds.length === 0 || departmentIds.includes(departmentId));

  useRecordQuery('time-off', range.from < offlineRange.from ? range : null);
  const query = useRecordQuery(
    'shifts',
    canManage || !isStored ? { ...range, departmentId, withMembers: true } : null
  );
  return isStored ? {} : query;
};

export const WeekView = ({ departmentId, weekStart, isWide }) => {
  const navigation = useNavigation();
  const canManage = usePermission('shifts.manage');
  const query = useWeekQuery(departmentId, weekStart);
  const [openCell, setOpenCell] = useState(null);

  const handleCellPress = useCallback(
    (row, { date, entries, timeOff }) => {
      const isSingleShift = entries.length === 1;
      const expectsAnother = canManage && (!row.user || entries[0]?.isCarriedOver);
      const canAddShift = canManage && timeOff?.status !== 'approved';
      if (isSingleShift && !expectsAnother) {
        navigation.navigate(SCREENS.SHIFT, { shiftId: entries[0].shift.id });
      } else if (entries.length === 0 && !canAddShift) {
        navigation.navigate(SCREENS.SHIFT_REQUEST, { requestId: timeOff.id });
      } else {
        setOpenCell({ user: row.user, date, shifts: entries.map(({ shift }) => shift) });
      }
    },
    [navigation, canManage]
  );

  return (
    <Column grow>
      <LoadState {...query}>
        <WeekGrid
          departmentId={departmentId}
          weekStart={weekStart}
          isWide={isWide}
          onCellPress={handleCellPress}
        />
      </LoadState>
      {openCell && (
        <CellSheet {...openCell} departmentId={departmentId} onClose={() => setOpenCell(null)} />
      )}
    </Column>
  );
};
