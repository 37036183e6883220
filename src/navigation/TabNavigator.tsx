import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { HorsesScreen } from '@/screens/horses/list/HorsesScreen';
import type { TabRoutes } from '@/screens/routes';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useLocalization();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Horses" component={HorsesScreen} options={{ title: t('common:tabs.horses') }} />
    </Tabs.Navigator>
  );
}
