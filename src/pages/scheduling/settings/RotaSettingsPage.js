import { useTranslation } from 'react-i18next';

import { SCREENS } from '../../../routes.js';
import { Card, ListRow, Page } from '../../../widgets/index.js';

const LINKS = [
  { screen: SCREENS.SHIFT_TYPES, icon: 'sun-moon', topic: 'types' },
  { screen: SCREENS.STAFFING_MINIMUMS, icon: 'users', topic: 'minimums' },
  { screen: SCREENS.SCHEDULING_LIMITS, icon: 'gauge', topic: 'limits' },
  { screen: SCREENS.STAFF_HOURS, icon: 'contact', topic: 'staffHours' },
];

/** Passes the route's optional `departmentId` on to the page that it opens. */
export const RotaSettingsPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <Page title={t('scheduling.settings')}>
      <Card padded={false}>
        {LINKS.map(({ screen, icon, topic }, index) => (
          <ListRow
            key={screen}
            index={index}
            icon={icon}
            title={t(`scheduling.${topic}.title`)}
            subtitle={t(`scheduling.${topic}.summary`)}
            onPress={() => navigation.navigate(screen, route.params)}
          />
        ))}
      </Card>
    </Page>
  );
};
