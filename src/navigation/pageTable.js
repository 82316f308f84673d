import { accountPages } from '../pages/accounts/index.js';
import { attendancePages } from '../pages/attendance/index.js';
import { carePages, ResidentsPage } from '../pages/care/index.js';
import { medicationPages } from '../pages/care/medication/index.js';
import { chatPages, ChatsPage } from '../pages/chat/index.js';
import { HomePage, MorePage } from '../pages/home/index.js';
import { SchedulePage, schedulingPages } from '../pages/scheduling/index.js';
import { rotaToolPages } from '../pages/scheduling/tools/index.js';
import { settingsPages } from '../pages/settings/index.js';
import { supplyPages } from '../pages/supplies/index.js';
import { SCREENS } from '../routes.js';

export const TAB_PAGES = [
  { name: SCREENS.HOME, icon: 'house', component: HomePage },
  { name: SCREENS.SCHEDULE, icon: 'calendar-days', component: SchedulePage },
  { name: SCREENS.RESIDENTS, icon: 'users', component: ResidentsPage },
  { name: SCREENS.CHATS, icon: 'message-square', component: ChatsPage },
  { name: SCREENS.MORE, icon: 'menu', component: MorePage },
];

/** The pages that open over the tabs, by route name. */
export const STACK_PAGES = {
  ...accountPages,
  ...schedulingPages,
  ...rotaToolPages,
  ...attendancePages,
  ...carePages,
  ...medicationPages,
  ...supplyPages,
  ...chatPages,
  ...settingsPages,
};
