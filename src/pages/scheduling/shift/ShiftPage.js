import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission, useRecord } from '../../../hooks/index.js';
import {
  selectConcurrentShifts,
  selectShiftRequests,
} from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import {
  Avatar,
  CallButton,
  Card,
  Column,
  ListRow,
  Page,
  Row,
  Text,
} from '../../../widgets/index.js';
import { useAssigneeCheck } from '../candidates.js';
import { Findings } from '../Findings.js';
import { RecordLoader } from '../RecordLoader.js';
import { RequestBanner } from '../requests/RequestBanner.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { ManagerButtons } from './ManagerButtons.js';
import { ShiftHistory } from './ShiftHistory.js';
import { ShiftSummary } from './ShiftSummary.js';
import { StaffButtons } from './StaffButtons.js';

const Assignee = ({ shift, canManage }) => {
  const { t } = useTranslation();
  const user = useRecord('users', shift.assigneeId);
  const check = useAssigneeCheck(canManage && shift.status === 'assigned' ? shift : null);

  return (
    <Row>
      <Avatar name={user?.name} icon={user ? undefined : 'user-plus'} />
      <Column grow gap="none">
        <Text variant="strong">{user?.name ?? t('scheduling.openShift')}</Text>
        {Boolean(shift.openReason) && (
          <Text variant="caption">
            {t('scheduling.openReason', { reason: t(`scheduling.finding.${shift.openReason}`) })}
          </Text>
        )}
        <Findings check={check} />
      </Column>
      {user && canManage && <CallButton user={user} />}
    </Row>
  );
};

const Colleagues = ({ shift }) => {
  const { t } = useTranslation();
  const { getUserName, formatShiftTimes } = useShiftFormats();
  const shifts = useSelector(state => selectConcurrentShifts(state, shift));
  if (shifts.length === 0) return null;

  return (
    <Card title={t('scheduling.colleagues')} padded={false}>
      {shifts.map((other, index) => (
        <ListRow
          key={other.id}
          index={index}
          leading={<Avatar name={getUserName(other.assigneeId)} />}
          title={getUserName(other.assigneeId)}
          subtitle={joinDetails(t(`roles.${other.role}`), formatShiftTimes(other))}
        />
      ))}
    </Card>
  );
};

export const ShiftPage = ({ route }) => {
  const { shiftId } = route.params;
  const { t } = useTranslation();
  const canManage = usePermission('shifts.manage');
  const requests = useSelector(state => selectShiftRequests(state, shiftId));

  return (
    <RecordLoader resource="shifts" id={shiftId} title={t('scheduling.shift')}>
      {shift => (
        <Page title={t('scheduling.shift')}>
          <ShiftSummary shift={shift}>
            <Assignee shift={shift} canManage={canManage} />
          </ShiftSummary>
          {requests.map(request => (
            <RequestBanner key={request.id} request={request} />
          ))}
          <StaffButtons shift={shift} requests={requests} />
          {canManage && <ManagerButtons shift={shift} isSick={requests.some(({ sick }) => sick)} />}
          <Colleagues shift={shift} />
          {canManage && <ShiftHistory shift={shift} />}
        </Page>
      )}
    </RecordLoader>
  );
};
