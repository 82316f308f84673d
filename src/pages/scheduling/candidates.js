import pick from 'lodash/pick.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { sendRequest } from '../../actions/index.js';
import { useRemoteData } from '../../hooks/index.js';
import { useDialog } from '../../widgets/index.js';
import { useShiftFormats } from './useShiftFormats.js';

// The server runs the checks, because a phone holds only part of each person's rota.
export const getCandidatesRequest = (shift, onlyUserId = undefined) => ({
  path: '/shift-candidates',
  query: { ...pick(shift, 'departmentId', 'role', 'start', 'end'), shiftId: shift.id, onlyUserId },
});

/** The blocks and warnings for the assignee of a proposed `shift`, once they have loaded. */
export const useAssigneeCheck = shift =>
  useRemoteData(shift?.assigneeId ? getCandidatesRequest(shift, shift.assigneeId) : null).data
    ?.items[0];

/** Returns `confirmWarnings(shift)`, which resolves to false if the manager sees some and stops. */
export const useWarningConfirmation = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { formatFindings, getUserName } = useShiftFormats();

  return async shift => {
    if (!shift.assigneeId) return true;
    const { items } = await dispatch(sendRequest(getCandidatesRequest(shift, shift.assigneeId)));
    const [check] = items;
    // A block needs no question: the save reports it.
    if (!check || check.blocks.length > 0 || check.warnings.length === 0) return true;
    return confirm({
      title: t('scheduling.assignQuestion', { name: getUserName(shift.assigneeId) }),
      message: formatFindings(check.warnings),
      confirmLabel: t('scheduling.assignAnyway'),
    });
  };
};
