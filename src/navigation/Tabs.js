import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { COLORS } from '../globalStyles/index.js';
import { SCREENS } from '../routes.js';
import { selectUnreadCount } from '../selectors/chat/index.js';
import { Icon } from '../widgets/index.js';
import { TAB_PAGES } from './pageTable.js';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

const createIconRenderer = name => {
  const renderIcon = ({ focused }) => (
    <Icon name={name} size={22} color={focused ? 'accent' : 'softText'} />
  );
  return renderIcon;
};

export const Tabs = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useSelector(selectUnreadCount);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: COLORS.softText,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TAB_PAGES.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: createIconRenderer(icon),
            tabBarBadge: name === SCREENS.CHATS && unreadCount > 0 ? unreadCount : undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 11, color: COLORS.inverseText },
});
