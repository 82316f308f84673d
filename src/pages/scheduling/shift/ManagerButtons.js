import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { removeRecord } from '../../../actions/index.js';
import { editShift } from '../../../actions/scheduling/index.js';
import { useToast } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectSignedInUser, selectNow } from '../../../selectors/index.js';
import { Button, Row, useDialog } from '../../../widgets/index.js';
import { useWarningConfirmation } from '../candidates.js';
import { DropButton } from './DropButton.js';

export const ManagerButtons = ({ shift, isSick }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { confirm } = useDialog();
  const confirmWarnings = useWarningConfirmation();
  const isOwn = useSelector(selectSignedInUser).id === shift.assigneeId;
  const hasEnded = useSelector(selectNow) >= shift.end;
  const needsCover = isSick || shift.status === 'open';

  const openPage = screen => navigation.navigate(screen, { shiftId: shift.id });

  const deleteDraft = async () => {
    await dispatch(removeRecord('shifts', shift.id));
    showToast(t('scheduling.draftsDeleted', { count: 1 }));
    navigation.goBack();
  };

  const cancelShift = async () => {
    const isConfirmed = await confirm({
      title: t('scheduling.cancelQuestion'),
      message: t('scheduling.cancelHint'),
      confirmLabel: t('scheduling.cancelShift'),
      cancelLabel: t('scheduling.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(editShift(shift, { status: 'cancelled' }));
  };

  const restoreShift = async () => {
    const status = shift.assigneeId ? 'assigned' : 'open';
    if (await confirmWarnings(shift)) await dispatch(editShift(shift, { status }));
  };

  if (shift.status === 'cancelled') {
    return <Button icon="undo-2" label={t('scheduling.restoreShift')} onPress={restoreShift} />;
  }
  return (
    <Row wrap align="stretch">
      <Button
        variant={needsCover ? 'filled' : 'outlined'}
        icon="user-search"
        label={t(needsCover ? 'scheduling.findCover' : 'scheduling.reassign')}
        onPress={() => openPage(SCREENS.SHIFT_COVER)}
        style={styles.half}
      />
      <Button
        icon="pencil"
        label={t('common.edit')}
        onPress={() => openPage(SCREENS.SHIFT_FORM)}
        style={styles.half}
      />
      <Button
        icon="repeat"
        label={t('scheduling.repeat')}
        onPress={() => openPage(SCREENS.REPEAT_SHIFT)}
        style={styles.half}
      />
      {shift.draft && (
        <Button
          icon="send"
          label={t('scheduling.publish')}
          onPress={() => dispatch(editShift(shift, { draft: false }))}
          style={styles.half}
        />
      )}
      {!shift.draft && !needsCover && !hasEnded && !isOwn && (
        <DropButton
          isSick
          icon="thermometer"
          shift={shift}
          label={t('scheduling.recordSick')}
          hint={t('scheduling.recordSickHint')}
          style={styles.half}
        />
      )}
      <Button
        color="danger"
        icon={shift.draft ? 'trash-2' : 'calendar-x'}
        label={t(shift.draft ? 'scheduling.deleteDraft' : 'scheduling.cancelShift')}
        onPress={shift.draft ? deleteDraft : cancelShift}
        style={styles.half}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '45%' },
});
