import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { sendShiftCard } from '../../../actions/chat/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectRoom } from '../../../selectors/chat/index.js';
import { selectDepartmentsById, selectNow } from '../../../selectors/index.js';
import { selectActiveShifts } from '../../../selectors/scheduling/index.js';
import { EmptyState, ListRow, ResourceLoadState, Sheet } from '../../../widgets/index.js';
import { CardList } from '../CardList.js';

/** Posts a published open shift as a card. Those of the room's department come first. */
export const OpenShiftSheet = ({ roomId, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatInstantDate, formatTimeRange } = useFormats();
  const now = useSelector(selectNow);
  const departmentsById = useSelector(selectDepartmentsById);
  const departmentId = useSelector(state => selectRoom(state, roomId)?.departmentId);
  const openShifts = useSelector(selectActiveShifts).filter(
    shift => shift.status === 'open' && !shift.draft && shift.end > now
  );

  const postShift = shift => {
    onClose();
    return dispatch(sendShiftCard(roomId, shift));
  };
  const renderRow = (shift, index) => (
    <ListRow
      index={index}
      title={`${formatInstantDate(shift.start)} · ${formatTimeRange(shift.start, shift.end)}`}
      subtitle={[t(`roles.${shift.role}`), departmentsById[shift.departmentId]?.name].join(' · ')}
      onPress={() => postShift(shift)}
    />
  );
  return (
    <Sheet
      title={t('chat.postShift')}
      subtitle={t('chat.postShiftHint')}
      scroll={false}
      onClose={onClose}
    >
      <ResourceLoadState resource="shifts">
        <CardList
          items={sortBy(openShifts, [shift => shift.departmentId !== departmentId, 'start'])}
          renderRow={renderRow}
          empty={
            <EmptyState
              icon="calendar-check"
              title={t('chat.noOpenShifts')}
              message={t('chat.noOpenShiftsHint')}
            />
          }
        />
      </ResourceLoadState>
    </Sheet>
  );
};
