import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDevice } from '../../hooks/index.js';
import { Button, Column, Row, Tag, Text } from '../../widgets/index.js';

const STATUS_TONES = { granted: 'good', undetermined: 'neutral', denied: 'caution' };

/** The status of one of the phone's permissions, and the way to grant it. */
export const DevicePermissionRow = ({ name, isHiddenWhenGranted = false }) => {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const isForeground = useSelector(state => state.runtime.isForeground);
  const [status, setStatus] = useState(null);

  // The person may have changed it in the phone's settings.
  useEffect(() => {
    if (isForeground) permissions.check(name).then(setStatus);
  }, [permissions, name, isForeground]);

  if (!status || (status === 'granted' && isHiddenWhenGranted)) return null;
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text>{t(`settings.permission.${name}`)}</Text>
        <Tag tone={STATUS_TONES[status]} label={t(`settings.permissionStatus.${status}`)} />
      </Row>
      {status === 'undetermined' && (
        <Button
          label={t('settings.allow')}
          onPress={() => permissions.request(name).then(setStatus)}
        />
      )}
      {status === 'denied' && (
        <Button
          label={t('common.openPhoneSettings')}
          onPress={() => permissions.openSettings(name)}
        />
      )}
    </Column>
  );
};
