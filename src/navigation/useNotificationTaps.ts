import {
  CommonActions,
  type NavigationAction,
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect } from 'react';

import type { TapTarget } from '@/models/calendar/tapTarget';
import { getTargetRoute } from '@/screens/calendar/targetRoute';
import type { StackRoutes } from '@/screens/routes';
import { useServices } from '@/services/Services';

function createTapAction(target: TapTarget): NavigationAction {
  const { name, params } = getTargetRoute(target);
  if (name === 'Tabs') return StackActions.popTo(name, params);
  // An alert is often tapped while its foaling is on screen, which must not open it twice.
  if (name === 'Foaling') return CommonActions.navigate(name, params);
  // `navigate` would hand the parameters to an open editor of the same name, which still holds another record.
  return StackActions.push(name, params);
}

/** Opens the target of each tapped notification. The tap that launched the app waits until `isReady`. */
export function useNotificationTaps(navigation: NavigationContainerRef<StackRoutes>, isReady: boolean): void {
  const { scheduler } = useServices();
  useEffect(() => {
    if (!isReady) return;
    return scheduler.handleNotifications((target) => navigation.dispatch(createTapAction(target)));
  }, [isReady, navigation, scheduler]);
}
