import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { hasPermission } from '../../../domain/index.js';
import { SCREENS } from '../../routes.js';
import { selectSignedInUser, selectFacility } from '../../selectors/index.js';
import { Avatar, Card, ListRow, Page } from '../../widgets/index.js';
import { SignOutButton } from '../accounts/index.js';

const SECTIONS = {
  work: [
    { screen: SCREENS.CLOCK, icon: 'clock', permission: 'clock.punch' },
    { screen: SCREENS.TIMESHEETS, icon: 'file-clock', permission: 'clock.punch' },
    { screen: SCREENS.APPOINTMENTS, icon: 'calendar-clock', permission: 'care.read' },
    { screen: SCREENS.SUPPLIES, icon: 'package', permission: 'supplies.log' },
    { screen: SCREENS.CALENDAR_FEED, icon: 'calendar-sync', permission: 'shifts.read' },
  ],
  manage: [
    { screen: SCREENS.STAFF, icon: 'contact', permission: 'staff.manage' },
    { screen: SCREENS.DEPARTMENTS, icon: 'layout-grid', permission: 'facility.manage' },
    { screen: SCREENS.ROTA_SETTINGS, icon: 'calendar-cog', permission: 'shifts.manage' },
    { screen: SCREENS.PAY_PERIOD, icon: 'banknote', permission: 'facility.manage' },
    { screen: SCREENS.FACILITY, icon: 'building', permission: 'facility.manage' },
  ],
};

export const MorePage = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useSelector(selectSignedInUser);
  const facility = useSelector(selectFacility);

  const sections = Object.entries(SECTIONS)
    .map(([name, links]) => ({
      name,
      links: links.filter(link => hasPermission(user, link.permission)),
    }))
    .filter(({ links }) => links.length > 0);

  return (
    <Page title={t('tabs.more')} subtitle={facility.name}>
      <Card padded={false}>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={t('settings.title')}
          subtitle={`${user.name} · ${t(`roles.${user.role}`)}`}
          onPress={() => navigation.navigate(SCREENS.SETTINGS)}
        />
      </Card>
      {sections.map(({ name, links }) => (
        <Card key={name} title={t(`more.section.${name}`)} padded={false}>
          {links.map(({ screen, icon }, index) => (
            <ListRow
              key={screen}
              index={index}
              icon={icon}
              title={t(`more.link.${screen}`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Card>
      ))}
      <SignOutButton />
    </Page>
  );
};
