import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { COLORS } from '../globalStyles/index.js';
import { RootStack } from './RootStack.js';
import { TargetRouter } from './TargetRouter.js';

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
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  if (!isStarted) return null;

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
      {isReady && <TargetRouter navigation={navigation} />}
    </NavigationContainer>
  );
};
