import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';

import { hasPermission } from '../../domain/index.js';
import { FacilitySetupPage, FirstSyncPage, signedOutPages } from '../pages/accounts/index.js';
import { SCREENS } from '../routes.js';
import { selectAccountId, selectSignedInUser, selectFacility } from '../selectors/index.js';
import { STACK_PAGES } from './pageTable.js';
import { Tabs } from './Tabs.js';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// The signed-in pages exist only while the person and the facility are in the store.
const PAGES_BY_STAGE = {
  signedOut: signedOutPages,
  firstSync: { [SCREENS.FIRST_SYNC]: FirstSyncPage },
  setup: { [SCREENS.FACILITY_SETUP]: FacilitySetupPage },
  signedIn: { [SCREENS.TABS]: Tabs, ...STACK_PAGES },
};

export const selectStage = state => {
  const [user, facility] = [selectSignedInUser(state), selectFacility(state)];
  if (!selectAccountId(state)) return 'signedOut';
  if (!user || !facility) return 'firstSync';
  return facility.name === null && hasPermission(user, 'facility.manage') ? 'setup' : 'signedIn';
};

export const RootStack = () => {
  const stage = useSelector(selectStage);
  return (
    // The key unmounts the previous stage at once, without a closing transition.
    <Stack.Navigator key={stage} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(PAGES_BY_STAGE[stage]).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};
