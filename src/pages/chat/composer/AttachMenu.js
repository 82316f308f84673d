import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { changeDraft } from '../../../actions/chat/index.js';
import { COLORS, RADIUS, SPACING } from '../../../globalStyles/index.js';
import { usePermission } from '../../../hooks/index.js';
import { Icon, Row, Text, Touchable, useAsyncPress } from '../../../widgets/index.js';
import { OpenShiftSheet } from './OpenShiftSheet.js';

const MenuItem = ({ icon, label, onPress }) => {
  const { handlePress } = useAsyncPress(onPress);
  return (
    <Touchable onPress={handlePress} style={styles.item}>
      <Icon name={icon} size={22} color="accent" />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
};

/** Inline, not a sheet: iOS drops a native picker that opens while a modal closes. */
export const AttachMenu = ({ roomId, onPick, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canPostShifts = usePermission('shifts.manage');
  const [isChoosingShift, setIsChoosingShift] = useState(false);

  const markUrgent = () => {
    dispatch(changeDraft(roomId, { urgent: true }));
    onClose();
  };
  return (
    <Row align="stretch" style={styles.menu}>
      <MenuItem icon="image" label={t('chat.photos')} onPress={() => onPick('pickPhotos')} />
      <MenuItem
        icon="file-text"
        label={t('chat.document')}
        onPress={() => onPick('pickDocuments')}
      />
      <MenuItem icon="siren" label={t('chat.urgent')} onPress={markUrgent} />
      {canPostShifts && (
        <MenuItem
          icon="calendar-plus"
          label={t('chat.openShift')}
          onPress={() => setIsChoosingShift(true)}
        />
      )}
      {isChoosingShift && <OpenShiftSheet roomId={roomId} onClose={onClose} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  menu: { paddingLeft: SPACING.sm },
  item: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS,
    backgroundColor: COLORS.ground,
  },
});
