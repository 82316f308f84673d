import { StackActions } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDevice } from '../hooks/index.js';
import { SCREENS } from '../routes.js';
import { useIsOverlayOpen } from '../widgets/index.js';
import { TAB_PAGES } from './pageTable.js';
import { selectStage } from './RootStack.js';
import { useAccountLinks } from './useAccountLinks.js';

/** Ignores a screen that the current stage lacks, such as a chat room after sign-out. */
const openTarget = (navigation, { screen, params }) => {
  const isTab = TAB_PAGES.some(({ name }) => name === screen);
  if (!navigation.getRootState().routeNames.includes(isTab ? SCREENS.TABS : screen)) return;

  const currentRoute = navigation.getCurrentRoute();
  if (isTab) {
    navigation.navigate(SCREENS.TABS, { screen, params }, { pop: true });
  } else if (currentRoute.name !== screen || !isEqual(currentRoute.params, params)) {
    // Pushed, because `navigate` would give an open page of the same name another record.
    navigation.dispatch(StackActions.push(screen, params));
  }
};

/** Opens the targets of links and pressed notifications. Render it once `navigation` is ready. */
export const TargetRouter = ({ navigation }) => {
  const { notifications } = useDevice();
  const stage = useSelector(selectStage);
  // A page would open underneath an open sheet.
  const isOverlayOpen = useIsOverlayOpen();
  const [target, setTarget] = useState(null);
  const handledTargetRef = useRef(null);

  useAccountLinks(setTarget);
  useEffect(() => notifications.subscribeToPresses(setTarget), [notifications]);

  useEffect(() => {
    if (target === handledTargetRef.current || stage === 'firstSync' || isOverlayOpen) return;
    handledTargetRef.current = target;
    openTarget(navigation, target);
  }, [navigation, stage, target, isOverlayOpen]);
  return null;
};
