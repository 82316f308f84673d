import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { COLORS } from '../globalStyles/index.js';
import { RootStack } from './RootStack.js';

const THEME = {
  ...DefaultTheme,
  colors: {
    primary: COLORS.accent,
    notification: COLORS.accent,
    background: COLORS.ground,
    card: COLORS.card,
    text: COLORS.text,
    border: COLORS.line,
  },
};

/** Renders nothing until the saved state has been restored. */
export const AppNavigation = () => {
  const isStarted = useSelector(state => state.runtime.isStarted);
  if (!isStarted) return null;

  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <RootStack />
    </NavigationContainer>
  );
};
