import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectSignedInUser, selectFacility } from '../../selectors/index.js';
import { Card, ListRow, Page, Text } from '../../widgets/index.js';
import { SignOutButton } from '../accounts/index.js';
import { DevicePermissionRow } from './DevicePermissionRow.js';
import { LanguageControl } from './LanguageControl.js';
import { NotificationSwitch } from './NotificationSwitch.js';

export const PreferencesPage = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useSelector(selectSignedInUser);
  const { locationEnabled } = useSelector(selectFacility);
  const canRecordDoses = usePermission('doses.record');

  return (
    <Page title={t('settings.title')} subtitle={user.email}>
      <Card padded={false}>
        <ListRow
          icon="user"
          title={t('settings.profile')}
          subtitle={user.name}
          onPress={() => navigation.navigate(SCREENS.PROFILE)}
        />
        <ListRow
          index={1}
          icon="key-round"
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate(SCREENS.CHANGE_PASSWORD)}
        />
      </Card>
      <Card title={t('settings.notifications')}>
        <DevicePermissionRow name="notifications" />
        {canRecordDoses && <NotificationSwitch name="notifyDoses" />}
        <NotificationSwitch name="notifyShifts" />
        <NotificationSwitch name="notifyMessages" />
        <NotificationSwitch name="quietOffShift" />
        <Text variant="caption">{t('settings.notificationsHint')}</Text>
        <DevicePermissionRow name="exactAlarms" isHiddenWhenGranted />
      </Card>
      <Card title={t('settings.language')}>
        <LanguageControl />
      </Card>
      <Card title={t('settings.location')}>
        {locationEnabled && <DevicePermissionRow name="location" />}
        <Text variant="caption">
          {t(locationEnabled ? 'settings.locationOn' : 'settings.locationOff')}
        </Text>
      </Card>
      <SignOutButton />
    </Page>
  );
};
