import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { Card, EmptyState, ResourceLoadState } from '../../widgets/index.js';

export const NoDepartments = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = usePermission('facility.manage');
  const action = {
    label: t('departments.add'),
    onPress: () => navigation.navigate(SCREENS.DEPARTMENTS),
  };

  return (
    <ResourceLoadState resource="departments">
      <Card>
        <EmptyState
          icon="layout-grid"
          title={t('scheduling.noDepartment')}
          message={t(canAdd ? 'scheduling.noDepartmentAdminHint' : 'scheduling.noDepartmentHint')}
          action={canAdd && action}
        />
      </Card>
    </ResourceLoadState>
  );
};
