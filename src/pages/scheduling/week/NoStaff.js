import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { EmptyState } from '../../../widgets/index.js';

export const NoStaff = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = usePermission('staff.manage');
  const action = {
    label: t('scheduling.addStaff'),
    onPress: () => navigation.navigate(SCREENS.STAFF),
  };
  return (
    <EmptyState
      icon="users"
      title={t('scheduling.noStaff')}
      message={t(canAdd ? 'scheduling.noStaffAdminHint' : 'scheduling.noStaffHint')}
      action={canAdd && action}
    />
  );
};
