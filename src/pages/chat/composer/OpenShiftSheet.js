import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { hasPermission } from '../../../../domain/index.js';
import { sendShiftCard } from '../../../actions/chat/index.js';
import { runRecordAction } from '../../../actions/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectRoom } from '../../../selectors/chat/index.js';
import { selectDepartmentsById, selectNow, selectUsersById } from '../../../selectors/index.js';
import { selectActiveShifts } from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import {
  EmptyState,
  ListRow,
  ResourceLoadState,
  Sheet,
  useDialog,
} from '../../../widgets/index.js';
import { CardList } from '../CardList.js';

/** Posts a published open shift as a card. Those of the room's department come first. */
export const OpenShiftSheet = ({ roomId, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatInstantDate, formatTimeRange } = useFormats();
  const { confirm } = useDialog();
  const now = useSelector(selectNow);
  const departmentsById = useSelector(selectDepartmentsById);
  const usersById = useSelector(selectUsersById);
  const room = useSelector(state => selectRoom(state, roomId));
  const openShifts = useSelector(selectActiveShifts).filter(
    shift => shift.status === 'open' && !shift.draft && shift.end > now
  );

  // Staff of another department can ask for a shift only once it is offered to everyone.
  const isHiddenFromMember = shift =>
    !shift.offered &&
    room.memberIds.some(memberId => {
      const member = usersById[memberId];
      return (
        !hasPermission(member, 'shifts.manage') &&
        !member?.departmentIds.includes(shift.departmentId)
      );
    });

  const postShift = async shift => {
    if (isHiddenFromMember(shift)) {
      const isConfirmed = await confirm({
        title: t('chat.offerShiftTitle'),
        message: t('chat.offerShiftHint'),
        confirmLabel: t('chat.offerAndPost'),
      });
      if (!isConfirmed) return;
      await dispatch(runRecordAction('shifts', shift.id, 'offer', { version: shift.version }));
    }
    onClose();
    await dispatch(sendShiftCard(roomId, shift));
  };
  const renderRow = (shift, index) => (
    <ListRow
      index={index}
      title={`${formatInstantDate(shift.start)} · ${formatTimeRange(shift.start, shift.end)}`}
      subtitle={joinDetails(t(`roles.${shift.role}`), departmentsById[shift.departmentId]?.name)}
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
          items={sortBy(openShifts, [shift => shift.departmentId !== room.departmentId, 'start'])}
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
