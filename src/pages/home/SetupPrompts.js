import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { hasPermission } from '../../../domain/index.js';
import { SCREENS } from '../../routes.js';
import { selectSignedInUser, selectIsLoaded, selectRecords } from '../../selectors/index.js';
import { Card, ListRow } from '../../widgets/index.js';

const PROMPTS = [
  {
    resource: 'departments',
    icon: 'layout-grid',
    permission: 'facility.manage',
    screen: SCREENS.DEPARTMENTS,
  },
  // The first administrator is already a user.
  {
    resource: 'users',
    initialCount: 1,
    icon: 'user-plus',
    permission: 'staff.manage',
    screen: SCREENS.STAFF,
  },
  {
    resource: 'residents',
    icon: 'users',
    permission: 'residents.manage',
    screen: SCREENS.RESIDENT_FORM,
  },
  {
    resource: 'supply-items',
    icon: 'package',
    permission: 'supplies.manage',
    screen: SCREENS.SUPPLY_ITEM_FORM,
  },
];

const selectPrompts = state =>
  PROMPTS.filter(
    ({ resource, permission, initialCount = 0 }) =>
      hasPermission(selectSignedInUser(state), permission) &&
      selectIsLoaded(state, resource) &&
      selectRecords(state, resource).length <= initialCount
  );

/** What a new facility still lacks. */
export const SetupPrompts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompts = useSelector(selectPrompts, shallowEqual);
  if (prompts.length === 0) return null;

  return (
    <Card title={t('home.getStarted')} padded={false}>
      {prompts.map(({ resource, icon, screen }, index) => (
        <ListRow
          key={resource}
          index={index}
          icon={icon}
          title={t(`home.prompt.${resource}`)}
          subtitle={t(`home.promptHint.${resource}`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  );
};
