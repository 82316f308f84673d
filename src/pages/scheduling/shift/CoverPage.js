import { useNavigation } from '@react-navigation/native';
import keyBy from 'lodash/keyBy.js';
import truncate from 'lodash/truncate.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { runRecordAction } from '../../../actions/index.js';
import { editShift } from '../../../actions/scheduling/index.js';
import { useToast } from '../../../hooks/index.js';
import { selectNow } from '../../../selectors/index.js';
import { selectShiftRequests } from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Banner, Button, CallButton, Page, Row, useDialog } from '../../../widgets/index.js';
import { useWarningConfirmation } from '../candidates.js';
import { RecordLoader } from '../RecordLoader.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { CandidateList } from './CandidateList.js';

// Leaves room for the list. The request has the whole note.
const MAX_NOTE_LENGTH = 100;

const getStateKey = ({ status, offered }, sickReport) => {
  if (sickReport) return 'scheduling.request.sick';
  if (offered) return 'scheduling.action.offer';
  return {
    open: 'scheduling.openShift',
    assigned: 'scheduling.assigned',
    cancelled: 'scheduling.cancelled',
  }[status];
};

const CoverChoices = ({ shift }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { confirm } = useDialog();
  const confirmWarnings = useWarningConfirmation();
  const { formatShift, formatPosition, getUserName } = useShiftFormats();
  const requests = useSelector(state => selectShiftRequests(state, shift.id));
  const hasEnded = useSelector(selectNow) >= shift.end;

  const sickReport = requests.find(({ sick }) => sick);
  const pickupsByUser = keyBy(
    requests.filter(({ type }) => type === 'pickup'),
    'requesterId'
  );
  const needsCover = Boolean(sickReport) || shift.status === 'open';
  const canOffer = needsCover && !shift.draft && !shift.offered && !hasEnded;

  const assignUser = async ({ id: assigneeId, name }) => {
    if (!(await confirmWarnings({ ...shift, assigneeId }))) return;
    const pickup = pickupsByUser[assigneeId];
    await dispatch(
      pickup
        ? runRecordAction('shift-requests', pickup.id, 'approve')
        : editShift(shift, { assigneeId })
    );
    showToast(t('scheduling.assigned', { name }));
    navigation.goBack();
  };

  const offerShift = async () => {
    const isConfirmed = await confirm({
      title: t('scheduling.offerQuestion'),
      message: t('scheduling.offerHint'),
      confirmLabel: t('scheduling.sendOffer'),
    });
    if (!isConfirmed) return;
    const offered = await dispatch(
      runRecordAction('shifts', shift.id, 'offer', { version: shift.version })
    );
    showToast(t('scheduling.offerSent', { count: offered.recipientCount }));
  };

  const renderControls = ({ user, blocks }) => {
    const label = t(
      pickupsByUser[user.id] ? 'scheduling.requestAction.approve' : 'scheduling.assign'
    );
    return (
      <Row gap="none">
        <CallButton user={user} />
        {blocks.length === 0 && (
          <Button
            label={label}
            aria-label={`${label} ${user.name}`}
            onPress={() => assignUser(user)}
          />
        )}
      </Row>
    );
  };

  return (
    <Page
      title={t(needsCover ? 'scheduling.findCover' : 'scheduling.reassign')}
      subtitle={formatShift(shift)}
      scroll={false}
      footer={
        canOffer && (
          <Button
            variant="filled"
            icon="megaphone"
            label={t('scheduling.offerToAll')}
            onPress={offerShift}
          />
        )
      }
    >
      <Banner
        tone={sickReport ? 'danger' : 'neutral'}
        title={t(getStateKey(shift, sickReport), { name: getUserName(shift.assigneeId) })}
        message={joinDetails(
          formatPosition(shift),
          truncate(sickReport?.requestNote, { length: MAX_NOTE_LENGTH })
        )}
      />
      {shift.status !== 'cancelled' && (
        <CandidateList
          shift={shift}
          excludedUserId={shift.assigneeId}
          volunteerIds={Object.keys(pickupsByUser)}
          getRowProps={candidate => ({ trailing: renderControls(candidate) })}
        />
      )}
    </Page>
  );
};

export const CoverPage = ({ route }) => {
  const { t } = useTranslation();
  return (
    <RecordLoader resource="shifts" id={route.params.shiftId} title={t('scheduling.findCover')}>
      {shift => <CoverChoices shift={shift} />}
    </RecordLoader>
  );
};
