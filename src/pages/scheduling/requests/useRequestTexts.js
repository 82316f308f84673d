import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { countDaysBetween } from '../../../../domain/index.js';
import { selectSignedInUser } from '../../../selectors/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { useShiftFormats } from '../useShiftFormats.js';

const KIND_ICONS = {
  swap: 'arrow-right',
  trade: 'arrow-left-right',
  drop: 'calendar-minus',
  sick: 'thermometer',
  pickup: 'hand',
  time_off: 'calendar-off',
};
const STATUS_TONES = { pending: 'caution', approved: 'good', denied: 'danger', declined: 'danger' };

const getKind = ({ type, sick, targetShiftId }) => {
  if (sick) return 'sick';
  return targetShiftId ? 'trade' : type;
};

const getStatus = ({ status, closedReason }) => {
  if (!closedReason) return status;
  return closedReason === 'declined' ? 'declined' : 'closed';
};

/** How a request reads to the signed-in person. `statusTag` holds a Tag's props. */
export const useRequestTexts = request => {
  const { t } = useTranslation();
  const { formatShift, formatDateRange, getUserName } = useShiftFormats();
  const userId = useSelector(selectSignedInUser).id;
  const { requesterId, targetUserId, shiftSummary, targetShiftSummary, from, to } = request;
  const kind = getKind(request);
  const status = getStatus(request);
  const viewpoint =
    { [requesterId]: 'ownRequest', [targetUserId]: 'requestToYou' }[userId] ?? 'request';

  const getSubject = () => {
    if (!shiftSummary)
      return joinDetails(
        formatDateRange(from, to),
        t('scheduling.dayCount', { count: countDaysBetween(from, to) + 1 })
      );
    if (!targetShiftSummary) return formatShift(shiftSummary);
    return t(`scheduling.${viewpoint}.tradeShifts`, {
      offered: formatShift(shiftSummary),
      requested: formatShift(targetShiftSummary),
    });
  };

  return {
    icon: KIND_ICONS[kind],
    title: t(`scheduling.${viewpoint}.${kind}`, {
      name: getUserName(requesterId),
      colleague: getUserName(targetUserId),
    }),
    subject: getSubject(),
    statusTag: { label: t(`scheduling.status.${status}`), tone: STATUS_TONES[status] },
  };
};
