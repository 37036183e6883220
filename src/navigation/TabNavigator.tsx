import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { HorsesScreen } from '@/screens/horses/list/HorsesScreen';
import { FinancesScreen } from '@/screens/finances/FinancesScreen';
import { WaitingListScreen } from '@/screens/sales/WaitingListScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { TabRoutes } from '@/screens/routes';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useLocalization();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Horses" component={HorsesScreen} options={{ title: t('common:tabs.horses') }} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} options={{ title: t('common:tabs.calendar') }} />
      <Tabs.Screen name="Finances" component={FinancesScreen} options={{ title: t('common:tabs.finances') }} />
      <Tabs.Screen name="WaitingList" component={WaitingListScreen} options={{ title: t('common:tabs.waitingList') }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={{ title: t('common:tabs.settings') }} />
    </Tabs.Navigator>
  );
}
