// The main button is filled only when `isOnlyCard`, as a screen has one filled button.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { canApproveRequest, isCancellableTimeOff } from '../../../../domain/scheduling/index.js';
import { runRecordAction } from '../../../actions/index.js';
import { useToast } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectSignedInUser, selectToday, selectUsers } from '../../../selectors/index.js';
import { Button, Row, Text, useDialog } from '../../../widgets/index.js';
import { NoteField } from './NoteField.js';

const ActionButton = ({ request, action, note, isFilled = false }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  const runAction = async () => {
    await dispatch(runRecordAction('shift-requests', request.id, action, { note }));
    showToast(t(`scheduling.requestActionDone.${action}`));
  };

  return (
    <Button
      grow
      variant={isFilled ? 'filled' : 'outlined'}
      label={t(`scheduling.requestAction.${action}`)}
      onPress={runAction}
    />
  );
};

/** What the requester or the asked colleague can do with a pending request. */
export const PartyButtons = ({ request, isOnlyCard }) => {
  const userId = useSelector(selectSignedInUser).id;
  const colleagueActions = request.acceptedAt ? ['retract-acceptance'] : ['decline', 'accept'];
  const actions = { [request.requesterId]: ['withdraw'], [request.targetUserId]: colleagueActions }[
    userId
  ];
  if (!actions) return null;

  return (
    <Row align="stretch">
      {actions.map(action => (
        <ActionButton
          key={action}
          request={request}
          action={action}
          isFilled={isOnlyCard && action === 'accept'}
        />
      ))}
    </Row>
  );
};

export const DecisionButtons = ({ request, isOnlyCard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canApprove = canApproveRequest(
    useSelector(selectSignedInUser),
    request,
    useSelector(selectUsers)
  );
  const [note, setNote] = useState('');
  if (!canApprove) return <Text variant="caption">{t('errors.own_request')}</Text>;

  return (
    <>
      {request.sick && (
        <Button
          variant={isOnlyCard ? 'filled' : 'outlined'}
          icon="user-search"
          label={t('scheduling.findCover')}
          onPress={() => navigation.navigate(SCREENS.SHIFT_COVER, { shiftId: request.shiftId })}
        />
      )}
      <NoteField value={note} onChange={setNote} />
      <Row align="stretch">
        <ActionButton request={request} action="deny" note={note} />
        <ActionButton
          request={request}
          action="approve"
          note={note}
          isFilled={isOnlyCard && !request.sick}
        />
      </Row>
    </>
  );
};

export const CancelTimeOffButton = ({ request }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const today = useSelector(selectToday);
  if (!isCancellableTimeOff(request, today)) return null;

  const cancelTimeOff = async () => {
    const isConfirmed = await confirm({
      title: t('scheduling.cancelTimeOffQuestion'),
      message: t('scheduling.cancelTimeOffHint'),
      confirmLabel: t('scheduling.cancelTimeOff'),
      cancelLabel: t('scheduling.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(runRecordAction('shift-requests', request.id, 'cancel'));
  };

  return <Button color="danger" label={t('scheduling.cancelTimeOff')} onPress={cancelTimeOff} />;
};
